import { getDistance } from "../../measure/geometry";
import {
  compareCosts,
  getMatchCost,
  listAssignments,
  type Observation,
  selectCertainMatches,
  type Target,
} from "./assignment";
import { fitSimilarity, type PointPair, type Similarity } from "./similarity";

/** The standard deviation of a marker's position around its site on the average figure. */
const LAYOUT_SIGMA_CM = 3;

const MAX_ROTATION_DEG = 25;
const MIN_MARKER_RADIUS_CM = 0.4;
const MAX_MARKER_RADIUS_CM = 1.5;

/** Sites that are closer together fix the scale and rotation too poorly to start a fit. */
const MIN_BASELINE_CM = 30;

const MAX_FIT_COUNT = 16;

/** Pairs each site with its nearest observation, if any is near. */
function evaluateFit(
  fit: Similarity,
  sites: readonly Target[],
  observations: readonly Observation[],
) {
  const pairs: PointPair[] = [];
  let totalCost = 0;
  let signature = "";
  for (const site of sites) {
    const target = fit.transformPoint(site);
    const costs = observations.map((observation) =>
      getMatchCost(target, observation, LAYOUT_SIGMA_CM * fit.scale),
    );
    const cost = Math.min(site.missCost, ...costs);
    const index = costs.indexOf(cost);
    const nearest = observations[index];
    if (nearest) pairs.push([site, nearest]);
    totalCost += cost;
    signature += `${index},`;
  }
  return { pairs, signature, cost: totalCost };
}

function listPairs<T>(items: readonly T[]): (readonly [T, T])[] {
  return items.flatMap((a, index) => items.slice(index + 1).map((b) => [a, b] as const));
}

/** Tries every two sites on every two observations, and refines the best distinct fits. */
function listFits(
  sites: readonly Target[],
  observations: readonly Observation[],
  markerRadiusPx: number,
): Similarity[] {
  const isPlausible = ({ scale, rotationDeg }: Similarity) =>
    Math.abs(rotationDeg) <= MAX_ROTATION_DEG &&
    markerRadiusPx >= MIN_MARKER_RADIUS_CM * scale &&
    markerRadiusPx <= MAX_MARKER_RADIUS_CM * scale;

  const observationPairs = [...listPairs(observations), ...listPairs([...observations].reverse())];
  const evaluations = listPairs(sites)
    .filter(([a, b]) => getDistance(a, b) >= MIN_BASELINE_CM)
    .flatMap(([siteA, siteB]) =>
      observationPairs.map(([a, b]) =>
        fitSimilarity([
          [siteA, a],
          [siteB, b],
        ]),
      ),
    )
    .filter(isPlausible)
    .map((fit) => evaluateFit(fit, sites, observations))
    .sort(compareCosts);
  const pairsBySignature = new Map(evaluations.map(({ signature, pairs }) => [signature, pairs]));
  return [...pairsBySignature.values()]
    .slice(0, MAX_FIT_COUNT)
    .map(fitSimilarity)
    .filter(isPlausible);
}

/**
 * Matches `observations`, in pixels, to the `sites` of a standing figure, in centimetres, whatever
 * the figure's position and size in the picture. Returns observation indices by key.
 */
export function matchLayout(
  sites: readonly Target[],
  observations: readonly Observation[],
  markerRadiusPx: number,
): Map<string, number> {
  const assignments = listFits(sites, observations, markerRadiusPx).flatMap((fit) => {
    const targets = sites.map((site) => ({ ...site, ...fit.transformPoint(site) }));
    return listAssignments(targets, observations, LAYOUT_SIGMA_CM * fit.scale);
  });
  return selectCertainMatches(sites, assignments);
}
