import type { ScaleColors } from "../core/drawing/scale-shapes";
import type { Flag } from "../core/model/primitives";
import type { Palette } from "./palettes";

/** `primary` is for a value that is neither good nor bad. */
export type ResultTone = Flag | "primary";

// Stronger than the palette's tints, so that neighbouring bands stay distinct on paper.
const LIGHT_BANDS = { normalBand: "#A5E0C3", mildBand: "#FCE3AE", markedBand: "#FBCACA" };
const DARK_BANDS = { normalBand: "#1F7A5F", mildBand: "#75601F", markedBand: "#74343F" };

export function getScaleColors(palette: Palette, tone: ResultTone): ScaleColors {
  const flagBands = palette.isDark ? DARK_BANDS : LIGHT_BANDS;
  const neutralBands = {
    normalBand: palette.border,
    mildBand: palette.field,
    markedBand: palette.field,
  };
  return {
    ...(tone === "primary" ? neutralBands : flagBands),
    track: palette.field,
    cursor: palette[tone],
    label: palette.muted,
    background: palette.card,
  };
}
