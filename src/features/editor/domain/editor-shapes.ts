import { createLineShapes } from "../../../core/drawing/measure-shapes";
import { OVERLAY_COLORS } from "../../../core/drawing/overlay-colors";
import type { Shape } from "../../../core/drawing/shapes";
import { rotatePoint } from "../../../core/measure/geometry";
import { getPlumbPointAt } from "../../../core/measure/plumb-line";
import type { Marker, Photo } from "../../../core/model/photo";
import type { Rect } from "../../../core/model/primitives";

const RING_GAP = 7;
const RING_SEGMENT_COUNT = 24;
const SHADE_OPACITY = 0.65;

type LineStyle = Parameters<typeof createLineShapes>[3];

export function createPlumbShapes(photo: Photo, unitPx: number, style: LineStyle): Shape[] {
  const ends = [getPlumbPointAt(photo, 0), getPlumbPointAt(photo, photo.heightPx)];
  return createLineShapes(ends, OVERLAY_COLORS.reference, unitPx, style);
}

export function createOutlineShapes({ x, y, w, h }: Rect, unitPx: number, style: LineStyle) {
  const corners = [
    { x, y },
    { x: x + w, y },
    { x: x + w, y: y + h },
    { x, y: y + h },
    { x, y },
  ];
  return createLineShapes(corners, OVERLAY_COLORS.reference, unitPx, style);
}

/** A ring around a green marker that has no landmark. */
export function createMarkerShapes(marker: Marker, unitPx: number): Shape[] {
  const start = { x: marker.x + marker.radiusPx + RING_GAP * unitPx, y: marker.y };
  const points = Array.from({ length: RING_SEGMENT_COUNT + 1 }, (_, index) =>
    rotatePoint(start, (360 * index) / RING_SEGMENT_COUNT, marker),
  );
  return createLineShapes(points, OVERLAY_COLORS.mild, unitPx);
}

/** Darkens the part of `photo` that lies outside `crop`. */
export function createCropShapes(photo: Photo, crop: Rect, unitPx: number): Shape[] {
  const { x, y, w, h } = crop;
  const outsideRects = [
    { x: 0, y: 0, w: photo.widthPx, h: y },
    { x: 0, y: y + h, w: photo.widthPx, h: photo.heightPx - y - h },
    { x: 0, y, w: x, h },
    { x: x + w, y, w: photo.widthPx - x - w, h },
  ];
  const shade = { kind: "rect", color: OVERLAY_COLORS.outline, opacity: SHADE_OPACITY } as const;
  return [
    ...outsideRects.map((rect) => ({ ...rect, ...shade })),
    ...createOutlineShapes(crop, unitPx, "solid"),
  ];
}
