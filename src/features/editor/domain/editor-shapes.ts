import { createLineShapes } from "../../../core/drawing/measure-shapes";
import { OVERLAY_COLORS } from "../../../core/drawing/overlay-colors";
import type { Shape } from "../../../core/drawing/shapes";
import { measureText } from "../../../core/drawing/text-metrics";
import { getMidpoint, rotatePoint } from "../../../core/measure/geometry";
import { getPlumbPointAt } from "../../../core/measure/plumb-line";
import type { Line, Marker, Photo } from "../../../core/model/photo";
import type { Rect } from "../../../core/model/primitives";

// Sizes are display points.
const LABEL_FONT_SIZE = 11;
const LABEL_GAP = 14;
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

/** A line with `text` on a dark plate beside its middle. */
export function createLabeledLineShapes(
  { a, b }: Line,
  text: string,
  color: string,
  unitPx: number,
): Shape[] {
  const font = { font: "display", fontSize: LABEL_FONT_SIZE * unitPx } as const;
  const w = measureText(text, font) + font.fontSize;
  const h = 1.6 * font.fontSize;
  const middle = getMidpoint(a, b);
  const gap = LABEL_GAP * unitPx;
  const isSteep = Math.abs(b.y - a.y) > Math.abs(b.x - a.x);
  const x = isSteep ? middle.x - w - gap : middle.x - w / 2;
  const y = isSteep ? middle.y - h / 2 : middle.y - h - gap;
  const plate = { x: Math.max(0, x), y: Math.max(0, y), w, h };
  const position = { x: plate.x + w / 2, y: plate.y + 0.72 * h };
  return [
    ...createLineShapes([a, b], color, unitPx),
    { kind: "rect", ...plate, color: OVERLAY_COLORS.outline, cornerRadius: h / 3 },
    { kind: "text", anchor: "middle", position, text, color, ...font },
  ];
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
