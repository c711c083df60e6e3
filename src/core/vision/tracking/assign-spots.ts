import { computeLean } from "../../measure/formulas";
import { getDistance, wrapDegrees } from "../../measure/geometry";
import type { Point } from "../../model/primitives";
import type { Spot } from "../../model/video-track";

/** A body segment, as of the last frame in which both of its markers were placed. */
export interface SegmentState {
  readonly from: string;
  readonly to: string;
  readonly lengthPx: number;
  readonly leanDeg: number;
  readonly timeMs: number;
}

export interface MarkerCandidates {
  readonly key: string;
  readonly candidates: readonly { readonly spot: Spot; readonly cost: number }[];
}

export interface AssignmentProblem {
  readonly markers: readonly MarkerCandidates[];
  /** The positions of the markers that are already placed, by key. */
  readonly fixedPoints: ReadonlyMap<string, Point>;
  readonly segments: readonly SegmentState[];
  readonly timeMs: number;
  readonly pxPerCm: number;
}

// Costs are squared deviations in tolerances, so a marker is lost beyond about three tolerances.
const LOST_MARKER_COST = 10;
/** Favours labellings that keep the body connected. */
const BROKEN_SEGMENT_COST = 2;

/** A spot is ambiguous when a labelling that costs at most this much more gives it another key. */
const AMBIGUITY_MARGIN = 2;

/** Bounds the search. */
const MAX_CANDIDATE_COUNT = 4;

// Skin slides over bone and limbs leave the image plane, so segment lengths vary a little.
const LENGTH_TOLERANCE_CM = 2;
const LENGTH_TOLERANCE_RATIO = 0.05;

const LEAN_TOLERANCE_DEG = 10;
const TURN_TOLERANCE_DEG_PER_MS = 0.3;
const MAX_LEAN_TOLERANCE_DEG = 60;

function getSegmentCost(segment: SegmentState, from: Point, to: Point, problem: AssignmentProblem) {
  const lengthTolerancePx =
    LENGTH_TOLERANCE_CM * problem.pxPerCm + LENGTH_TOLERANCE_RATIO * segment.lengthPx;
  const leanToleranceDeg = Math.min(
    MAX_LEAN_TOLERANCE_DEG,
    LEAN_TOLERANCE_DEG + TURN_TOLERANCE_DEG_PER_MS * Math.abs(problem.timeMs - segment.timeMs),
  );
  return (
    ((getDistance(from, to) - segment.lengthPx) / lengthTolerancePx) ** 2 +
    (wrapDegrees(computeLean(from, to) - segment.leanDeg) / leanToleranceDeg) ** 2
  );
}

/**
 * Gives each marker a spot of its own or none, at the least total cost of movement and of changes
 * to the body's segments. The markers are decided together, by branch and bound, so that a hidden
 * one cannot take its neighbour's spot. An ambiguous spot is given to none.
 */
export function assignSpots(problem: AssignmentProblem): Map<string, Spot> {
  const { fixedPoints, segments } = problem;
  const markers = problem.markers.map(({ key, candidates }) => ({
    key,
    ownSegments: segments.filter(({ from, to }) => from === key || to === key),
    options: [
      ...[...candidates].sort((a, b) => a.cost - b.cost).slice(0, MAX_CANDIDATE_COUNT),
      { spot: undefined, cost: LOST_MARKER_COST },
    ],
  }));
  /** Holds undefined for a marker that is decided to be lost. */
  const points = new Map<string, Point | undefined>(fixedPoints);
  const chosenSpots: (Spot | undefined)[] = [];
  const solutions: { cost: number; spots: typeof chosenSpots }[] = [];
  let maxCost = Infinity;

  function getDecidedSegmentCost(segment: SegmentState): number {
    if (!points.has(segment.from) || !points.has(segment.to)) return 0;
    const from = points.get(segment.from);
    const to = points.get(segment.to);
    return from && to ? getSegmentCost(segment, from, to, problem) : BROKEN_SEGMENT_COST;
  }

  function searchAssignments(costSoFar: number): void {
    const marker = markers[chosenSpots.length];
    if (!marker) {
      solutions.push({ cost: costSoFar, spots: [...chosenSpots] });
      maxCost = Math.min(maxCost, costSoFar + AMBIGUITY_MARGIN);
      return;
    }
    for (const { spot, cost } of marker.options) {
      if (costSoFar + cost >= maxCost) continue;
      if (spot && chosenSpots.includes(spot)) continue;
      points.set(marker.key, spot);
      const totalCost = marker.ownSegments.reduce(
        (sum, segment) => sum + getDecidedSegmentCost(segment),
        costSoFar + cost,
      );
      chosenSpots.push(spot);
      if (totalCost < maxCost) searchAssignments(totalCost);
      chosenSpots.pop();
    }
    points.delete(marker.key);
  }

  searchAssignments(0);
  const [best, ...alternatives] = solutions
    .filter(({ cost }) => cost < maxCost)
    .sort((a, b) => a.cost - b.cost);
  const spotsByKey = new Map<string, Spot>();
  markers.forEach(({ key }, index) => {
    const spot = best?.spots[index];
    const isAmbiguous = alternatives.some(
      ({ spots }) => spots[index] !== spot && spots.includes(spot),
    );
    if (spot && !isAmbiguous) spotsByKey.set(key, spot);
  });
  return spotsByKey;
}
