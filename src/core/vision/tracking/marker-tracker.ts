import { computeLean } from "../../measure/formulas";
import { findNearest, getDistance } from "../../measure/geometry";
import type { Landmark } from "../../model/photo";
import type { Point } from "../../model/primitives";
import type { Spot } from "../../model/video-track";
import { assignSpots, type MarkerCandidates, type SegmentState } from "./assign-spots";
import { BODY_SEGMENTS } from "./body-segments";
import { advanceDistractor, type Distractor, isDistractor, matchDistractors } from "./distractors";
import {
  advanceMarker,
  getMatchCost,
  isRecent,
  isSpot,
  type MarkerState,
  predictPosition,
  toMarkerLandmark,
} from "./marker-state";

/** A point this close to a spot is on it. */
const SAME_SPOT_DISTANCE_CM = 3;

/** A marker seldom returns in the very frame in which its neighbour disappears. */
const RETURN_COST = 4;

const LENGTH_SMOOTHING = 0.3;

/** Labels the spots of consecutive frames, forwards or backwards in time. */
export class MarkerTracker {
  private readonly markers = new Map<string, MarkerState>();
  /** Keyed by index in `BODY_SEGMENTS`. */
  private readonly segments = new Map<number, SegmentState>();
  private distractors: Distractor[] = [];
  private previousTimeMs?: number;

  constructor(private readonly pxPerCm: number) {}

  /** Returns `anchors` and every other marker that is visible. A marker's first anchor starts it. */
  trackFrame(timeMs: number, spots: readonly Spot[], anchors: readonly Landmark[]): Landmark[] {
    const { pxPerCm } = this;
    const fixedPoints = new Map<string, Point>(
      anchors.map((anchor) => [
        anchor.key,
        findNearest(spots, anchor, SAME_SPOT_DISTANCE_CM * pxPerCm) ?? anchor,
      ]),
    );
    const freeSpots = excludeSpots(spots, fixedPoints);
    const distractorsBySpot = matchDistractors(this.distractors, freeSpots, pxPerCm);
    const freeMarkers = [...this.markers.values()].filter(({ key }) => !fixedPoints.has(key));
    const assignedSpots = assignSpots({
      markers: freeMarkers.map((marker) =>
        this.listCandidates(marker, freeSpots, distractorsBySpot, timeMs),
      ),
      fixedPoints,
      segments: [...this.segments.values()],
      timeMs,
      pxPerCm,
    });

    const points = new Map([...fixedPoints, ...assignedSpots]);
    const landmarks = [...anchors];
    for (const marker of freeMarkers) {
      const { key } = marker;
      const spot = assignedSpots.get(key);
      if (spot && this.isIdentifiable(marker, spot, points, timeMs)) {
        landmarks.push(toMarkerLandmark(key, spot));
      } else {
        points.delete(key);
      }
    }

    this.recordPoints(points, timeMs);
    this.previousTimeMs = timeMs;
    this.distractors = excludeSpots(freeSpots, points).map((spot) =>
      advanceDistractor(spot, distractorsBySpot.get(spot), points, pxPerCm),
    );
    return landmarks;
  }

  private listCandidates(
    marker: MarkerState,
    spots: readonly Spot[],
    distractorsBySpot: ReadonlyMap<Spot, Distractor>,
    timeMs: number,
  ): MarkerCandidates {
    const prediction = predictPosition(marker, timeMs);
    const baseCost = marker.timeMs === this.previousTimeMs ? 0 : RETURN_COST;
    const candidates = spots
      .filter((spot) => !isDistractor(spot, distractorsBySpot.get(spot), marker.key, prediction))
      .map((spot) => ({ spot, cost: baseCost + getMatchCost(marker, spot, timeMs, this.pxPerCm) }));
    return { key: marker.key, candidates };
  }

  /** A marker that was lost for long is recognised only by a neighbour, or by not having moved. */
  private isIdentifiable(
    marker: MarkerState,
    spot: Spot,
    points: ReadonlyMap<string, Point>,
    timeMs: number,
  ): boolean {
    return (
      isRecent(marker, timeMs) ||
      getDistance(spot, marker.position) <= SAME_SPOT_DISTANCE_CM * this.pxPerCm ||
      [...this.segments.values()].some(
        ({ from, to }) => [from, to].includes(marker.key) && points.has(from) && points.has(to),
      )
    );
  }

  private recordPoints(points: ReadonlyMap<string, Point>, timeMs: number): void {
    for (const [key, point] of points) {
      this.markers.set(key, advanceMarker(key, this.markers.get(key), point, timeMs));
    }
    BODY_SEGMENTS.forEach(([from, to], index) => {
      const start = points.get(from);
      const end = points.get(to);
      if (!start || !end) return;
      if (this.segments.has(index) && !(isSpot(start) && isSpot(end))) return;
      const measuredPx = getDistance(start, end);
      const previousPx = this.segments.get(index)?.lengthPx ?? measuredPx;
      const lengthPx = previousPx + LENGTH_SMOOTHING * (measuredPx - previousPx);
      this.segments.set(index, { from, to, lengthPx, leanDeg: computeLean(start, end), timeMs });
    });
  }
}

function excludeSpots(spots: readonly Spot[], usedPoints: ReadonlyMap<string, Point>): Spot[] {
  const usedSpots = new Set(usedPoints.values());
  return spots.filter((spot) => !usedSpots.has(spot));
}
