import { getDistance } from "../../measure/geometry";
import { createPointLookup } from "../../measure/landmarks";
import type { Landmark } from "../../model/photo";

/** Pairs of side-view landmarks whose distance changes little in movement, with typical lengths. */
export const BODY_SEGMENTS: readonly (readonly [from: string, to: string, lengthCm: number])[] = [
  ["vertex", "tragus", 13],
  ["canthus", "tragus", 7.5],
  ["tragus", "C7", 13],
  ["tragus", "acromion", 18],
  ["C7", "trochanter", 62],
  ["C7", "thoracic_apex", 17],
  ["thoracic_apex", "T12", 15],
  ["T12", "lumbar_apex", 9],
  ["lumbar_apex", "psis", 9],
  ["acromion", "elbow", 32],
  ["elbow", "wrist", 25],
  ["acromion", "trochanter", 53],
  ["psis", "asis", 16],
  ["psis", "trochanter", 14],
  ["trochanter", "knee", 42],
  ["knee", "malleolus", 41],
  ["malleolus", "heel", 8],
  ["malleolus", "toe", 19],
  ["heel", "toe", 25],
];

/** Estimates the image scale from the segments that `landmarks` span, if there are any. */
export function estimatePxPerCm(landmarks: readonly Landmark[]): number | undefined {
  const getPoint = createPointLookup(landmarks);
  let [totalPx, totalCm] = [0, 0];
  for (const [from, to, lengthCm] of BODY_SEGMENTS) {
    const lengthPx = getDistance(getPoint(from), getPoint(to));
    if (Number.isNaN(lengthPx)) continue;
    totalPx += lengthPx;
    totalCm += lengthCm;
  }
  return totalPx > 0 ? totalPx / totalCm : undefined;
}
