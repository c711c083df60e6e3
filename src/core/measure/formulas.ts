import type { Point } from "../model/primitives";
import { getDistance, toDegrees, wrapDegrees } from "./geometry";

// These formulas take points in the body frame (see body-frame.ts) and return degrees.
// Coincident points give NaN, which the engine reports as "no value".

const MIN_SEGMENT_PX = 1e-6;

/** The angle of the segment `from`→`to` from straight up; positive towards +x. */
export function computeLean(from: Point, to: Point): number {
  if (getDistance(from, to) < MIN_SEGMENT_PX) return NaN;
  return toDegrees(Math.atan2(to.x - from.x, to.y - from.y));
}

/** The tilt of a landmark pair from horizontal; positive when `right` is lower. */
export function computeLevel(left: Point, right: Point): number {
  return wrapDegrees(computeLean(left, right) - 90);
}

/** The signed change of direction at `b`; 0 when the three points are collinear. */
export function computeBend(a: Point, b: Point, c: Point): number {
  return wrapDegrees(computeLean(b, c) - computeLean(a, b));
}

/** The unsigned angle at `vertex`, from 0 to 180. */
export function computeAngle(p1: Point, vertex: Point, p2: Point): number {
  return Math.abs(wrapDegrees(computeLean(vertex, p2) - computeLean(vertex, p1)));
}
