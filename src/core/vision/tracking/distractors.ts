import { findNearest, getDistance } from "../../measure/geometry";
import type { Point } from "../../model/primitives";
import type { Spot } from "../../model/video-track";
import { isSpot } from "./marker-state";

/** A spot that is no tracked marker, such as a leaf or a spare sticker. */
export interface Distractor {
  /** Where it is expected in the next frame. */
  readonly position: Point;
  readonly lastSeen: Point;
  /** The markers that were seen elsewhere at the same time, which it therefore cannot be. */
  readonly excludedKeys: ReadonlySet<string>;
}

const MAX_STEP_CM = 6;

/** A spot this close to a marker may be part of it, split off by a finger. */
const FRAGMENT_DISTANCE_CM = 3;

/** Maps each spot that continues a distractor to that distractor. */
export function matchDistractors(
  distractors: readonly Distractor[],
  spots: readonly Spot[],
  pxPerCm: number,
): Map<Spot, Distractor> {
  const matches = new Map<Spot, Distractor>();
  for (const distractor of distractors) {
    const spot = findNearest(spots, distractor.position, MAX_STEP_CM * pxPerCm);
    if (spot) matches.set(spot, distractor);
  }
  return matches;
}

/** True when `spot` fits `distractor` better than the marker `key`, which is expected at `prediction`. */
export function isDistractor(
  spot: Spot,
  distractor: Distractor | undefined,
  key: string,
  prediction: Point,
): boolean {
  if (!distractor?.excludedKeys.has(key)) return false;
  return getDistance(spot, distractor.position) < getDistance(spot, prediction);
}

/** Records that `spot` is none of the markers in `placedPoints`. */
export function advanceDistractor(
  spot: Spot,
  previous: Distractor | undefined,
  placedPoints: ReadonlyMap<string, Point>,
  pxPerCm: number,
): Distractor {
  const excludedKeys = new Set(previous?.excludedKeys);
  for (const [key, point] of placedPoints) {
    if (isSpot(point) && getDistance(point, spot) > FRAGMENT_DISTANCE_CM * pxPerCm) {
      excludedKeys.add(key);
    }
  }
  const { x, y } = previous?.lastSeen ?? spot;
  return { position: { x: 2 * spot.x - x, y: 2 * spot.y - y }, lastSeen: spot, excludedKeys };
}
