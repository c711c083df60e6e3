import { getDistance } from "../../measure/geometry";
import { createPointLookup } from "../../measure/landmarks";
import type { Landmark } from "../../model/photo";
import type { Side } from "../../model/primitives";
import type { Spot } from "../../model/video-track";
import { labelMarkers } from "../markers/label-markers";
import { BODY_SEGMENTS, estimatePxPerCm } from "./body-segments";
import { toMarkerLandmark } from "./marker-state";

export interface SidePose {
  readonly view: Side;
  readonly estimates: readonly Landmark[];
}

/** The typical excess green of a marker's pixels. */
const MARKER_EXCESS = 250;

/** How far a segment may be from its typical share of the body, as a factor. */
const MAX_PROPORTION_ERROR = 1.5;

function labelByEstimates(
  spots: readonly Spot[],
  keys: readonly string[],
  pose: SidePose,
): Landmark[] {
  // Each spot is described as the sharp, flat marker that has its mass.
  const markers = spots.map(({ x, y, mass }) => ({
    x,
    y,
    isBall: false,
    greenness: MARKER_EXCESS / 2,
    radiusPx: Math.sqrt(mass / MARKER_EXCESS / Math.PI),
  }));
  return labelMarkers(markers, { ...pose, expectedKeys: keys }).markers.flatMap((marker) =>
    marker.key && keys.includes(marker.key) ? toMarkerLandmark(marker.key, marker) : [],
  );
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
 * Names the spots of the frame from which tracking starts. `keys` run from head to foot.
 * `pose` is absent when the pose model found nobody side-on.
 */
export function labelSpots(
  spots: readonly Spot[],
  keys: readonly string[],
  pose?: SidePose,
): Landmark[] {
  const byEstimates = pose ? labelByEstimates(spots, keys, pose) : [];
  const byHeight = labelByHeight(spots, keys);
  const getPoint = createPointLookup(byHeight);
  const isConsistent = byEstimates.every(
    (landmark) => getDistance(landmark, getPoint(landmark.key)) === 0,
  );
  return isConsistent ? byHeight : byEstimates;
}
