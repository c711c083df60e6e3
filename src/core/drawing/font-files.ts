import { FONT_ASSETS } from "./font-assets";

export type FontAsset = (typeof FONT_ASSETS)[keyof typeof FONT_ASSETS];

interface FontFile {
  readonly family: string;
  readonly base64: string;
}

/** Reads the bundled fonts, for a document that cannot reach the app's assets. */
export function readFontFiles(
  readBase64: (asset: FontAsset) => Promise<string>,
): Promise<FontFile[]> {
  return Promise.all(
    Object.entries(FONT_ASSETS).map(async ([family, asset]) => ({
      family,
      base64: await readBase64(asset),
    })),
  );
}

export function renderFontStyle(fontFiles: readonly FontFile[]): string {
  const rules = fontFiles.map(
    ({ family, base64 }) =>
      `@font-face{font-family:${family};src:url(data:font/ttf;base64,${base64})}`,
  );
  return `<style>${rules.join("")}</style>`;
}
