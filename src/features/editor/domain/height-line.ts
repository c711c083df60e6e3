import { containsPoint, rotatePoint } from "../../../core/measure/geometry";
import { createPointLookup } from "../../../core/measure/landmarks";
import type { Line, Photo } from "../../../core/model/photo";

/** Typical heights of landmarks above the floor, as fractions of stature, from top to bottom. */
const STATURE_FRACTIONS: readonly (readonly [key: string, fraction: number])[] = [
  ["vertex", 1],
  ["mid_eye", 0.936],
  ["canthus", 0.936],
  ["tragus", 0.925],
  ["mid_ear", 0.91],
  ["mid_hip", 0.51],
  ["mid_knee", 0.285],
  ["mid_ankle", 0.039],
  ["malleolus", 0.039],
  ["mid_achilles", 0.039],
  ["floor", 0],
];

/** Extrapolating from landmarks that span less of the stature than this is too inexact. */
const MIN_SPAN_FRACTION = 0.45;

/**
 * Returns the line from the top of the head down the plumb direction to the floor, extrapolated
 * from the highest and lowest landmarks. Undefined if they span too little, or it leaves the photo.
 */
export function estimateHeightLine(photo: Photo): Line | undefined {
  const getPoint = createPointLookup(photo.landmarks);
  const levels = STATURE_FRACTIONS.map(([key, fraction]) => ({
    ...rotatePoint(getPoint(key), -photo.rollDeg),
    fraction,
  })).filter(({ y }) => Number.isFinite(y));
  const upper = levels[0];
  const lower = levels[levels.length - 1];
  if (!upper || !lower || upper.fraction - lower.fraction < MIN_SPAN_FRACTION) return undefined;

  const staturePx = (lower.y - upper.y) / (upper.fraction - lower.fraction);
  const floorY = lower.y + lower.fraction * staturePx;
  const a = rotatePoint({ x: upper.x, y: floorY - staturePx }, photo.rollDeg);
  const b = rotatePoint({ x: upper.x, y: floorY }, photo.rollDeg);
  const imageRect = { x: 0, y: 0, w: photo.widthPx, h: photo.heightPx };
  const isValid = staturePx > 0 && containsPoint(imageRect, a) && containsPoint(imageRect, b);
  return isValid ? { a, b } : undefined;
}
