import type { Point, Rect } from "../model/primitives";

export const toDegrees = (radians: number) => (radians * 180) / Math.PI;
export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Rounds half away from zero, so mirrored values round alike. Never returns -0. */
export function roundTo(value: number, decimals: number): number {
  const factor = 10 ** decimals;
  const magnitude = Math.round(Math.abs(value) * factor) / factor;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Wraps `degrees` into the interval (`upperBound` - 360, `upperBound`]. */
export function wrapDegrees(degrees: number, upperBound = 180): number {
  return degrees - 360 * Math.ceil((degrees - upperBound) / 360);
}

export function getDistance(a: Point, b: Point): number {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

export function getMidpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

/** Rotates `point` about `origin`; positive `degrees` is clockwise in an image. */
export function rotatePoint(point: Point, degrees: number, origin: Point = { x: 0, y: 0 }): Point {
  const cos = Math.cos(toRadians(degrees));
  const sin = Math.sin(toRadians(degrees));
  const dx = point.x - origin.x;
  const dy = point.y - origin.y;
  return { x: origin.x + dx * cos - dy * sin, y: origin.y + dx * sin + dy * cos };
}

export function getRectCenter({ x, y, w, h }: Rect): Point {
  return { x: x + w / 2, y: y + h / 2 };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x <= rect.x + rect.w && y >= rect.y && y <= rect.y + rect.h;
}

export function getBounds(points: readonly Point[]): Rect {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, w: Math.max(...xs) - x, h: Math.max(...ys) - y };
}

/** Returns the point nearest to `target`, among those within `maxDistance`. */
export function findNearest<T extends Point>(
  points: readonly T[],
  target: Point,
  maxDistance = Infinity,
): T | undefined {
  let nearestPoint: T | undefined;
  let nearestDistance = maxDistance;
  for (const point of points) {
    const distance = getDistance(point, target);
    if (distance <= nearestDistance) {
      nearestPoint = point;
      nearestDistance = distance;
    }
  }
  return nearestPoint;
}
