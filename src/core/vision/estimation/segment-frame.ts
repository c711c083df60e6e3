import type { Point } from "../../model/primitives";

/** A displacement in a `SegmentFrame`. */
export type Offset = readonly [xCm: number, yCm: number];

/**
 * Axes that turn with a body segment, in centimetres. y points up the segment, as when standing;
 * x points across it: forward in a side view, otherwise outward.
 */
export interface SegmentFrame {
  /** Returns the image point at `offset` from `origin`. */
  movePoint(origin: Point, offset: Offset): Point;
  /** The inverse of `movePoint`. */
  getOffset(origin: Point, point: Point): Point;
  /** Returns the unit vector in the image that points along `offset`. */
  getDirection(offset: Offset): Point;
}

export function getUnitVector(from: Point, to: Point): Point {
  const angle = Math.atan2(to.y - from.y, to.x - from.x);
  return { x: Math.cos(angle), y: Math.sin(angle) };
}

export function moveAlong(origin: Point, direction: Point, distance: number): Point {
  return { x: origin.x + direction.x * distance, y: origin.y + direction.y * distance };
}

/** The signed distance from `origin` to `point` along the unit vector `direction`. */
export function projectOnto(origin: Point, direction: Point, point: Point): number {
  return (point.x - origin.x) * direction.x + (point.y - origin.y) * direction.y;
}

export function interpolatePoints(from: Point, to: Point, share: number): Point {
  return moveAlong(from, { x: to.x - from.x, y: to.y - from.y }, share);
}

/** `xSign` is +1 when x points to the image's right while `up` points to its top. */
export function createSegmentFrame(up: Point, xSign: number, pxPerCm: number): SegmentFrame {
  const across = { x: -up.y * xSign, y: up.x * xSign };
  const movePoint: SegmentFrame["movePoint"] = (origin, [xCm, yCm]) =>
    moveAlong(moveAlong(origin, across, xCm * pxPerCm), up, yCm * pxPerCm);
  return {
    movePoint,
    getOffset: (origin, point) => ({
      x: projectOnto(origin, across, point) / pxPerCm,
      y: projectOnto(origin, up, point) / pxPerCm,
    }),
    getDirection: (offset) => getUnitVector({ x: 0, y: 0 }, movePoint({ x: 0, y: 0 }, offset)),
  };
}
