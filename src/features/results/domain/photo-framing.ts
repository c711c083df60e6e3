import type { Transform } from "../../../core/drawing/drawing";
import { LABEL_GAP } from "../../../core/drawing/label-layout";
import { MAX_LABEL_WIDTH } from "../../../core/drawing/label-shapes";
import { clamp, getBounds } from "../../../core/measure/geometry";
import { estimateHeadRect } from "../../../core/measure/masks";
import type { Photo } from "../../../core/model/photo";
import type { Point, Size } from "../../../core/model/primitives";

/** The space above and below the outermost points, as a share of their span. */
const MARGIN_SHARE = 0.09;

/** Relative to the scale at which the photo fills the frame. */
const MAX_ZOOM = 1.8;

/** The least width, as a share of the frame's, that is left to the points between the labels. */
const MIN_CLEAR_WIDTH_SHARE = 0.45;

function listFramedPoints(photo: Photo): Point[] {
  const points = [...photo.landmarks, ...photo.rulers.flatMap(({ a, b }) => [a, b])];
  if (points.length === 0) {
    return [
      { x: 0, y: 0 },
      { x: photo.widthPx, y: photo.heightPx },
    ];
  }
  const head = estimateHeadRect(photo.landmarks);
  return head ? [...points, { x: head.x + head.w / 2, y: head.y + head.h / 8 }] : points;
}

/** Centres `center` in the frame, unless that would expose an edge of the image needlessly. */
function getOffset(center: number, imageLength: number, frameLength: number): number {
  if (imageLength <= frameLength) return (frameLength - imageLength) / 2;
  return clamp(frameLength / 2 - center, frameLength - imageLength, 0);
}

/** Maps image pixels into `frame`, zoomed to the measured part of the body. */
export function framePhoto(photo: Photo, frame: Size): Transform {
  const { x, y, w, h } = getBounds(listFramedPoints(photo));
  const clearWidth = Math.max(
    frame.width - 2 * (MAX_LABEL_WIDTH + LABEL_GAP),
    frame.width * MIN_CLEAR_WIDTH_SHARE,
  );
  const bodyScale = Math.min(clearWidth / w, frame.height / (h * (1 + 2 * MARGIN_SHARE)));
  const axisScales = [frame.width / photo.widthPx, frame.height / photo.heightPx];
  const scale = clamp(bodyScale, Math.min(...axisScales), Math.max(...axisScales) * MAX_ZOOM);
  return {
    scale,
    x: getOffset((x + w / 2) * scale, photo.widthPx * scale, frame.width),
    y: getOffset((y + h / 2) * scale, photo.heightPx * scale, frame.height),
  };
}
