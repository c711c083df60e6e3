import { mirrorPoint, traceLine } from "../curves";
import type { BodyPart, Feature } from "./types";

export function defineLines(...pointLists: string[]): Feature[] {
  return pointLists.map((pointList) => ({ points: traceLine(pointList) }));
}

/** Returns each of `features` followed by its mirror image. */
export function pairFeatures(...features: Feature[]): Feature[] {
  return features.flatMap((feature) => [
    feature,
    { ...feature, points: feature.points.map(mirrorPoint) },
  ]);
}

/** Expands the positions of `leftLandmarks` to `_L` keys and their mirror images to `_R` keys. */
export function pairLandmarks(leftLandmarks: BodyPart["landmarks"]): BodyPart["landmarks"] {
  return Object.fromEntries(
    Object.entries(leftLandmarks).flatMap(([baseKey, [x, y]]) => [
      [`${baseKey}_L`, [x, y]],
      [`${baseKey}_R`, [-x, y]],
    ]),
  );
}
