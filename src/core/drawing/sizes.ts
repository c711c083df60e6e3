import type { Rect, Size } from "../model/primitives";

/** Shrinks `size` in proportion until its longer side is at most `maxSidePx`. */
export function limitSize({ width, height }: Size, maxSidePx: number): Size {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function toRect({ width, height }: Size): Rect {
  return { x: 0, y: 0, w: width, h: height };
}

/** Scales `rect` and grows it to whole pixels, so that no edge pixel is only partly covered. */
export function scaleRectOutward(rect: Rect, scale: number): Rect {
  const x = Math.floor(rect.x * scale);
  const y = Math.floor(rect.y * scale);
  return {
    x,
    y,
    w: Math.ceil((rect.x + rect.w) * scale) - x,
    h: Math.ceil((rect.y + rect.h) * scale) - y,
  };
}
