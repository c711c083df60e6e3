import { getExportMasks } from "../../../core/device/pictures/masked-picture";
import type { Photo } from "../../../core/model/photo";
import type { Rect } from "../../../core/model/primitives";

/** Keeps the JPEG artefacts at a mask's edge out of view, as a share of the photo's longer side. */
const MARGIN_SHARE = 0.015;

function listHiddenRects({ widthPx, heightPx }: Photo, { x, y, w, h }: Rect): Rect[] {
  const margin = MARGIN_SHARE * Math.max(widthPx, heightPx);
  const right = x + w + margin;
  const bottom = y + h + margin;
  return [
    { x: 0, y: 0, w: widthPx, h: y - margin },
    { x: 0, y: bottom, w: widthPx, h: heightPx - bottom },
    { x: 0, y: 0, w: x - margin, h: heightPx },
    { x: right, y: 0, w: widthPx - right, h: heightPx },
  ].filter((rect) => rect.w > 0 && rect.h > 0);
}

/**
 * Returns `photo` with further masks over everything outside `visibleRect`, because a PDF embeds the
 * pixels that its page clips. Returns undefined while the photo's own masks are undecided.
 */
export function maskHiddenRegions(photo: Photo, visibleRect: Rect): Photo | undefined {
  const masks = getExportMasks(photo);
  if (!masks) return undefined;
  const maskRects = [...masks, ...listHiddenRects(photo, visibleRect)];
  return { ...photo, maskRects, maskEnabled: true, maskFixed: false };
}
