import { getDistance } from "../../measure/geometry";
import { MOTION_STICKERS, VIEW_STICKERS } from "../../measure/landmark-catalog";
import type { PhotoView, Point } from "../../model/primitives";
import { getMedian } from "../median";
import { listAssignments, type Observation, selectCertainMatches } from "./assignment";
import type { DetectedMarker } from "./find-markers";
import { MARKER_SITES } from "./marker-sites";
import { matchLayout } from "./match-layout";

/** The standard deviation of a marker's position around its estimated landmark. */
const ESTIMATE_SIGMA_CM = 2.5;

/** The pose model is much less certain of a person who is bent over. */
const BEND_ESTIMATE_SIGMA_CM = 5;

/** The cost of finding no marker on a landmark. 6 equals a match at 3.5 standard deviations. */
const MISS_COSTS = { expected: 6, otherOfView: 5, otherMotion: 2 };

/** The standard deviation of the logarithm of a marker's radius and of its greenness. */
const APPEARANCE_SIGMA = 0.4;

const MIN_RADIUS_CM = 0.25;
const MAX_RADIUS_CM = 2.5;

/** Bounds the layout search, which is cubic in the number of markers. */
const MAX_LAYOUT_MARKER_COUNT = 20;

/** A layout that explains fewer markers than this could be a coincidence. */
const MIN_LAYOUT_MATCH_COUNT = 4;
const MIN_LAYOUT_MATCH_SHARE = 2 / 3;

export type KeyedPoint = Point & { readonly key: string };

/** Markers and estimates are in the body frame. */
interface MatchRequest {
  readonly view: PhotoView;
  readonly markers: readonly DetectedMarker[];
  readonly estimates: readonly KeyedPoint[];
  readonly expectedKeys: readonly string[];
}

/** The markers on one person look alike, so a blob that differs from the rest is less likely one. */
function toObservations(markers: readonly DetectedMarker[]): (DetectedMarker & Observation)[] {
  const medianRadiusPx = getMedian(markers.map(({ radiusPx }) => radiusPx));
  const medianGreenness = getMedian(markers.map(({ greenness }) => greenness));
  return markers.map((marker) => {
    const deviation = Math.hypot(
      Math.log(marker.radiusPx / medianRadiusPx),
      Math.log(marker.greenness / medianGreenness),
    );
    return { ...marker, appearanceCost: (deviation / APPEARANCE_SIGMA) ** 2 / 2 };
  });
}

function toTargets(points: readonly KeyedPoint[], { view, expectedKeys }: MatchRequest) {
  function getMissCost(key: string): number {
    if (expectedKeys.includes(key)) return MISS_COSTS.expected;
    if (VIEW_STICKERS[view].includes(key)) return MISS_COSTS.otherOfView;
    return MOTION_STICKERS.includes(key) ? MISS_COSTS.otherMotion : 0;
  }
  return points
    .map(({ key, x, y }) => ({
      key,
      x,
      y,
      missCost: getMissCost(key),
      chain: MARKER_SITES[view].find((site) => site.key === key)?.chain,
    }))
    .filter(({ missCost }) => missCost > 0);
}

/** Compares the distances between neighbouring sites, which hardly change with the pose. */
function estimatePxPerCm({ view, estimates }: MatchRequest): number {
  const pairs = MARKER_SITES[view].flatMap((site) => {
    const estimate = estimates.find(({ key }) => key === site.key);
    return estimate ? { site, estimate } : [];
  });
  const scales = pairs.flatMap(({ site, estimate }, index) => {
    const next = pairs[index + 1];
    return next ? getDistance(estimate, next.estimate) / getDistance(site, next.site) : [];
  });
  return getMedian(scales);
}

function matchToEstimates(request: MatchRequest, pxPerCm: number): Map<string, number> {
  const observations = toObservations(request.markers).map((observation) => {
    const radiusCm = observation.radiusPx / pxPerCm;
    const isMarkerSized = radiusCm >= MIN_RADIUS_CM && radiusCm <= MAX_RADIUS_CM;
    return isMarkerSized ? observation : { ...observation, appearanceCost: Infinity };
  });
  const targets = toTargets(request.estimates, request);
  const sigmaCm = request.view === "bend" ? BEND_ESTIMATE_SIGMA_CM : ESTIMATE_SIGMA_CM;
  return selectCertainMatches(targets, listAssignments(targets, observations, sigmaCm * pxPerCm));
}

function matchToLayout(request: MatchRequest): Map<string, number> {
  const markers = request.markers.slice(0, MAX_LAYOUT_MARKER_COUNT);
  const sites = toTargets(MARKER_SITES[request.view], request);
  const medianRadiusPx = getMedian(markers.map(({ radiusPx }) => radiusPx));
  const matches = matchLayout(sites, toObservations(markers), medianRadiusPx);
  const minMatchCount = Math.max(
    Math.min(MIN_LAYOUT_MATCH_COUNT, request.expectedKeys.length),
    MIN_LAYOUT_MATCH_SHARE * Math.min(markers.length, sites.length),
  );
  return matches.size >= minMatchCount ? matches : new Map();
}

/**
 * Unmatched markers may mean that some estimates are far off. Returns the layout's matches if they
 * include every marker, and otherwise those of `matches` that the layout does not contradict.
 */
function checkAgainstLayout(matches: Map<string, number>, request: MatchRequest) {
  const layoutMatches = [...matchToLayout(request)];
  const agreedCount = layoutMatches.filter(([key, index]) => matches.get(key) === index).length;
  const isSupported =
    agreedCount >= layoutMatches.length / 2 ||
    layoutMatches.length === MARKER_SITES[request.view].length;
  if (isSupported && layoutMatches.length === request.markers.length) return new Map(layoutMatches);
  return new Map(
    [...matches].filter(([key, index]) =>
      layoutMatches.every(
        ([otherKey, otherIndex]) => (otherKey === key) === (otherIndex === index),
      ),
    ),
  );
}

/** Maps landmark keys to indices of `markers`. A doubtful match is left out. */
export function matchMarkers(request: MatchRequest): Map<string, number> {
  const pxPerCm = estimatePxPerCm(request);
  if (!(pxPerCm > 0)) return matchToLayout(request);

  const matches = matchToEstimates(request, pxPerCm);
  const isComplete =
    matches.size === request.markers.length ||
    request.expectedKeys.every((key) => matches.has(key));
  return isComplete ? matches : checkAgainstLayout(matches, request);
}
