import { getDistance } from "../../measure/geometry";
import type { Landmark } from "../../model/photo";
import type { Point } from "../../model/primitives";
import type { Spot } from "../../model/video-track";

/** What is known of one marker, as of the last frame in which it was placed. */
export interface MarkerState {
  readonly key: string;
  readonly position: Point;
  readonly timeMs: number;
  /** In pixels per millisecond. */
  readonly velocity: Point;
  /** A running average. Absent until the marker has been matched to a spot. */
  readonly mass?: number;
}

const AT_REST: Point = { x: 0, y: 0 };

/** Velocity says nothing about a marker that has been lost for longer than this. */
const MAX_EXTRAPOLATION_MS = 250;

// A marker strays from its prediction by about POSITION_TOLERANCE_CM + SPEED_TOLERANCE × time.
const POSITION_TOLERANCE_CM = 2;
const SPEED_TOLERANCE_CM_PER_MS = 0.18;

/** A spot with less of the marker's mass is mostly hidden, and its centre is not the marker's. */
const MIN_MASS_RATIO = 0.25;
const MAX_MASS_RATIO = 5;
const MASS_SMOOTHING = 0.3;

/** Makes a clear spot win over a faint one, and keeps faint ones close to the prediction. */
const FAINT_SPOT_COST = 2;

export function toMarkerLandmark(key: string, { x, y }: Point): Landmark {
  return { key, x, y, source: "green", confirmed: true };
}

/** False for a point that the user placed where no marker shows. */
export function isSpot(point: Point): point is Spot {
  return "mass" in point;
}

export function isRecent(marker: MarkerState, timeMs: number): boolean {
  return Math.abs(timeMs - marker.timeMs) <= MAX_EXTRAPOLATION_MS;
}

export function predictPosition(marker: MarkerState, timeMs: number): Point {
  const { position, velocity } = marker;
  const elapsedMs = isRecent(marker, timeMs) ? timeMs - marker.timeMs : 0;
  return { x: position.x + velocity.x * elapsedMs, y: position.y + velocity.y * elapsedMs };
}

/** The squared distance of `spot` from the prediction, in tolerances. Infinite for a wrong size. */
export function getMatchCost(marker: MarkerState, spot: Spot, timeMs: number, pxPerCm: number) {
  const massRatio = spot.mass / (marker.mass ?? spot.mass);
  if (massRatio < MIN_MASS_RATIO || massRatio > MAX_MASS_RATIO) return Infinity;
  if (spot.faint && (marker.mass === undefined || !isRecent(marker, timeMs))) return Infinity;

  const toleranceCm =
    POSITION_TOLERANCE_CM + SPEED_TOLERANCE_CM_PER_MS * Math.abs(timeMs - marker.timeMs);
  const distanceCm = getDistance(spot, predictPosition(marker, timeMs)) / pxPerCm;
  return (distanceCm / toleranceCm) ** 2 + (spot.faint ? FAINT_SPOT_COST : 0);
}

function measureVelocity(previous: MarkerState, observed: Point, timeMs: number): Point {
  const { position } = previous;
  if (!isRecent(previous, timeMs) || !isSpot(position) || !isSpot(observed)) return AT_REST;
  const elapsedMs = timeMs - previous.timeMs;
  return { x: (observed.x - position.x) / elapsedMs, y: (observed.y - position.y) / elapsedMs };
}

/** Returns the state of the marker `key` after it was placed at `observed`. */
export function advanceMarker(
  key: string,
  previous: MarkerState | undefined,
  observed: Point & { readonly mass?: number },
  timeMs: number,
): MarkerState {
  const mass =
    previous?.mass && observed.mass
      ? previous.mass + MASS_SMOOTHING * (observed.mass - previous.mass)
      : (observed.mass ?? previous?.mass);
  return {
    key,
    position: observed,
    timeMs,
    velocity: previous ? measureVelocity(previous, observed, timeMs) : AT_REST,
    mass,
  };
}
