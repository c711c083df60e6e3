import { getDistance } from "../../measure/geometry";
import { createPointLookup } from "../../measure/landmarks";
import type { Landmark } from "../../model/photo";
import type { Spot } from "../../model/video-track";
import { assignSpots } from "./assign-spots";
import { BODY_SEGMENTS, estimatePxPerCm } from "./body-segments";
import { FAINT_SPOT_COST, toMarkerLandmark } from "./marker-state";

/** The typical distance between a marker and the pose model's estimate of its landmark. */
const ESTIMATE_ERROR_CM = 4;

/** How far a segment may be from its typical share of the body, as a factor. */
const MAX_PROPORTION_ERROR = 1.5;

function labelByEstimates(spots: readonly Spot[], estimates: readonly Landmark[], pxPerCm: number) {
  const markers = estimates.map((estimate) => ({
    key: estimate.key,
    candidates: spots.map((spot) => ({
      spot,
      cost:
        (getDistance(spot, estimate) / pxPerCm / ESTIMATE_ERROR_CM) ** 2 +
        (spot.faint ? FAINT_SPOT_COST : 0),
    })),
  }));
  const problem = { markers, fixedPoints: new Map(), segments: [], timeMs: 0, pxPerCm };
  return [...assignSpots(problem)].map(([key, spot]) => toMarkerLandmark(key, spot));
}

/** Labels from the top down, but only one spot for each key, and in a body's proportions. */
function labelByHeight(spots: readonly Spot[], keys: readonly string[]): Landmark[] {
  if (spots.length !== keys.length) return [];
  const landmarks = [...spots]
    .sort((a, b) => a.y - b.y)
    .map((spot, index) => toMarkerLandmark(keys[index] ?? "", spot));
  const pxPerCm = estimatePxPerCm(landmarks);
  if (!pxPerCm) return [];

  const getPoint = createPointLookup(landmarks);
  const isDistorted = BODY_SEGMENTS.some(([from, to, lengthCm]) => {
    const ratio = getDistance(getPoint(from), getPoint(to)) / pxPerCm / lengthCm;
    return Math.max(ratio, 1 / ratio) > MAX_PROPORTION_ERROR;
  });
  return isDistorted ? [] : landmarks;
}

/**
 * Names the spots of the frame from which tracking starts, in any pose. `keys` run from head to
 * foot. `estimates` are the pose model's landmarks, and are empty when it found nobody.
 */
export function labelSpots(
  spots: readonly Spot[],
  keys: readonly string[],
  estimates: readonly Landmark[],
): Landmark[] {
  const pxPerCm = estimatePxPerCm(estimates);
  if (!pxPerCm) return labelByHeight(spots, keys);
  const markerEstimates = estimates.filter(({ key }) => keys.includes(key));
  return labelByEstimates(spots, markerEstimates, pxPerCm);
}
