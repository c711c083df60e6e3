import { FONT_FAMILIES } from "../core/drawing/font-families";

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { field: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  field: 48,
  button: 52,
  icon: 20,
  contentMaxWidth: 680,
  wideContentMaxWidth: 1100,
  /** From this window width, a photo stands beside its panel. */
  wideBreakpoint: 820,
} as const;

export const TEXT_STYLES = {
  title: { fontFamily: FONT_FAMILIES.display, fontSize: 24, lineHeight: 31 },
  value: { fontFamily: FONT_FAMILIES.display, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONT_FAMILIES.display, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONT_FAMILIES.bodyStrong, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.body, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.bodyStrong, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.body, fontSize: 13, lineHeight: 17 },
} as const;
