import { traceEllipse } from "./curves";
import type { Drawing } from "./drawing";
import { type Figure, locateLandmarks } from "./figure";

/** Larger than a real sticker, so that it is visible on a whole figure. */
const STICKER_RADIUS_CM = 2;
export const STICKER_COLOR = "#16C653";
const STICKER_PAINT = { fill: STICKER_COLOR, stroke: "#FFFFFF", strokeWidth: 0.6 };

export function drawStickers(figure: Figure, stickerKeys: readonly string[]): Drawing {
  return [...locateLandmarks(figure)]
    .filter(([key]) => stickerKeys.includes(key))
    .map(([, { x, y }]) => ({ ...STICKER_PAINT, points: traceEllipse([x, y], STICKER_RADIUS_CM) }));
}
