import { rotatePoint } from "../../measure/geometry";
import type { Point } from "../../model/primitives";
import { isOnTrunk, type MarkerSite } from "./marker-sites";
import { fitSimilarity, type PointPair } from "./similarity";

/**
 * Returns the skin's outward normal at each site that has one, turned with the trunk. A ball's base
 * lies against that normal. `pointsByKey` and the result are in the body frame.
 */
export function computeSkinNormals(
  sites: readonly MarkerSite[],
  pointsByKey: ReadonlyMap<string, Point>,
): Map<string, Point> {
  const trunkPairs = sites.filter(isOnTrunk).flatMap((site): PointPair[] => {
    const point = pointsByKey.get(site.key);
    return point ? [[site, point]] : [];
  });
  const rotationDeg = trunkPairs.length >= 2 ? fitSimilarity(trunkPairs).rotationDeg : 0;
  return new Map(
    sites.flatMap(({ key, normal }) => (normal ? [[key, rotatePoint(normal, rotationDeg)]] : [])),
  );
}
