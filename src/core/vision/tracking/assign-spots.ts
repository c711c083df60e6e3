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

// These bound the search.
const MAX_CANDIDATE_COST = LOST_MARKER_COST + 2 * BROKEN_SEGMENT_COST;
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

interface Solution {
  readonly cost: number;
  /** In the order of `AssignmentProblem.markers`. Undefined for a lost marker. */
  readonly spots: readonly (Spot | undefined)[];
}

/** A branch-and-bound search over the markers, one after another. */
class AssignmentSearch {
  private readonly solutions: Solution[] = [];
  private maxCost = Infinity;
  private readonly chosenSpots: (Spot | undefined)[] = [];
  /** Null for a marker that is decided to be lost, and undefined for an undecided one. */
  private readonly points: Map<string, Point | null | undefined>;

  constructor(private readonly problem: AssignmentProblem) {
    this.points = new Map(problem.fixedPoints);
  }

  /** Lists the solutions within `AMBIGUITY_MARGIN` of the best, from the best on. */
  listSolutions(): Solution[] {
    this.decideNextMarker(0);
    return this.solutions.filter(({ cost }) => cost < this.maxCost).sort((a, b) => a.cost - b.cost);
  }

  private decideNextMarker(costSoFar: number): void {
    const marker = this.problem.markers[this.chosenSpots.length];
    if (!marker) {
      this.solutions.push({ cost: costSoFar, spots: [...this.chosenSpots] });
      this.maxCost = Math.min(this.maxCost, costSoFar + AMBIGUITY_MARGIN);
      return;
    }
    for (const { spot, cost } of marker.candidates) {
      if (!this.chosenSpots.includes(spot)) this.trySpot(marker.key, spot, costSoFar + cost);
    }
    this.trySpot(marker.key, undefined, costSoFar + LOST_MARKER_COST);
  }

  private trySpot(key: string, spot: Spot | undefined, costSoFar: number): void {
    if (costSoFar >= this.maxCost) return;
    this.points.set(key, spot ?? null);
    this.chosenSpots.push(spot);
    const cost = costSoFar + this.sumSegmentCosts(key);
    if (cost < this.maxCost) this.decideNextMarker(cost);
    this.chosenSpots.pop();
    this.points.set(key, undefined);
  }

  /** Counts the segments from `key` to the markers that are already decided. */
  private sumSegmentCosts(key: string): number {
    let sum = 0;
    for (const segment of this.problem.segments) {
      if (segment.from !== key && segment.to !== key) continue;
      const from = this.points.get(segment.from);
      const to = this.points.get(segment.to);
      if (from === undefined || to === undefined) continue;
      sum += from && to ? getSegmentCost(segment, from, to, this.problem) : BROKEN_SEGMENT_COST;
    }
    return sum;
  }
}

/**
 * Gives each marker a spot of its own or none, at the least total cost of movement and of changes
 * to the body's segments. The markers are decided together, so that a hidden one cannot take its
 * neighbour's spot. An ambiguous spot is given to none.
 */
export function assignSpots(problem: AssignmentProblem): Map<string, Spot> {
  const markers = problem.markers.map(({ key, candidates }) => ({
    key,
    candidates: candidates
      .filter(({ cost }) => cost < MAX_CANDIDATE_COST)
      .sort((a, b) => a.cost - b.cost)
      .slice(0, MAX_CANDIDATE_COUNT),
  }));
  const [best, ...alternatives] = new AssignmentSearch({ ...problem, markers }).listSolutions();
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
