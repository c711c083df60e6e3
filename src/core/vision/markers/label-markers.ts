import { type Orientation, toBodyFrame } from "../../measure/body-frame";
import { getDistance } from "../../measure/geometry";
import type { Landmark, Marker } from "../../model/photo";
import type { Point } from "../../model/primitives";
import type { DetectedMarker } from "./find-markers";
import { MARKER_SITES } from "./marker-sites";
import { type KeyedPoint, matchMarkers } from "./match-markers";
import { computeSkinNormals } from "./skin-normals";

/** From a ball's centre to the skin: its radius, plus a mount of 1 to 2 mm on a 16 mm ball. */
const STAND_OFF_RADII = 1.2;

/** An unmatched ball takes the skin normal of an estimate within this many of its radii. */
const MAX_NEIGHBOR_RADII = 12;

interface LabelOptions extends Pick<Orientation, "view" | "cameraEnd"> {
  /** The landmarks on which the test expects markers. The view's other markers are labelled too. */
  readonly expectedKeys: readonly string[];
  /** The estimated landmarks. Without any, markers are matched to the view's standing layout. */
  readonly estimates: readonly KeyedPoint[];
}

interface LabelledMarkers {
  /** Every marker, with the `key` of its landmark when it has one. */
  readonly markers: (Marker & { readonly key?: string })[];
  /** At the centre of a flat sticker, and at the base of a ball. */
  readonly landmarks: Landmark[];
}

function findNearestKey(marker: DetectedMarker, points: readonly KeyedPoint[]) {
  return points
    .filter((point) => getDistance(point, marker) < MAX_NEIGHBOR_RADII * marker.radiusPx)
    .sort((a, b) => getDistance(a, marker) - getDistance(b, marker))[0]?.key;
}

export function labelMarkers(
  detectedMarkers: readonly DetectedMarker[],
  { view, cameraEnd, expectedKeys, estimates }: LabelOptions,
): LabelledMarkers {
  // Without roll, the conversion only flips axes, so it is its own inverse.
  const flipAxes = <T extends Point>(point: T): T => ({
    ...point,
    ...toBodyFrame(point, { view, cameraEnd, rollDeg: 0 }),
  });

  const matches = matchMarkers({
    view,
    expectedKeys,
    markers: detectedMarkers.map(flipAxes),
    estimates: estimates.map(flipAxes),
  });
  const keysByIndex = new Map([...matches].map(([key, index]) => [index, key]));
  const centers = detectedMarkers.flatMap(({ x, y }, index) => {
    const key = keysByIndex.get(index);
    return key ? { key, x, y } : [];
  });
  const normals = computeSkinNormals(
    MARKER_SITES[view],
    new Map([...estimates, ...centers].map((point) => [point.key, flipAxes(point)])),
  );
  const unmatchedEstimates = estimates.filter(({ key }) => normals.has(key) && !matches.has(key));

  const markers = detectedMarkers.map((marker, index) => {
    const { x, y, radiusPx } = marker;
    const key = keysByIndex.get(index);
    const siteKey = key ?? findNearestKey(marker, unmatchedEstimates);
    const bodyNormal = marker.isBall && siteKey ? normals.get(siteKey) : undefined;
    const normal = bodyNormal && flipAxes(bodyNormal);
    const standOffPx = STAND_OFF_RADII * radiusPx;
    const base = normal && { x: x - normal.x * standOffPx, y: y - normal.y * standOffPx };
    return { x, y, radiusPx, base, key };
  });
  const landmarks = markers.flatMap(({ key, x, y, base = { x, y } }): Landmark[] =>
    key ? [{ ...base, key, source: "green", confirmed: true }] : [],
  );
  return { markers, landmarks };
}
