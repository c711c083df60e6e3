/** PostScript names, which are also the names under which the fonts are registered. */
export const FONT_FAMILIES = {
  display: "Lexend-SemiBold",
  body: "SourceSans3-Regular",
  bodyStrong: "SourceSans3-SemiBold",
} as const;

export type FontName = keyof typeof FONT_FAMILIES;
