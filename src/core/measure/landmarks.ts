import type { Landmark } from "../model/photo";
import type { PhotoView, Point, Side } from "../model/primitives";
import { isSideView } from "./body-frame";
import { prefixSide } from "./format";
import { getMidpoint } from "./geometry";
import { LANDMARK_DEFINITIONS } from "./landmark-catalog";
import type { PointLookup } from "./types";

const CUSTOM_PREFIX = "custom:";
const MIDPOINT_PREFIX = "mid_";
const MISSING_POINT: Point = { x: NaN, y: NaN };

/** The key of a landmark that the user named. */
export function toCustomKey(name: string): string {
  return CUSTOM_PREFIX + name;
}

export function isCustomKey(key: string): boolean {
  return key.startsWith(CUSTOM_PREFIX);
}

export function toSideKey(baseKey: string, side: Side): string {
  return `${baseKey}_${side === "left" ? "L" : "R"}`;
}

export function getOppositeSide(side: Side): Side {
  return side === "left" ? "right" : "left";
}

export function parseLandmarkKey(key: string): { baseKey: string; side?: Side } {
  if (isCustomKey(key) || !/_[LR]$/.test(key)) return { baseKey: key };
  return { baseKey: key.slice(0, -2), side: key.endsWith("L") ? "left" : "right" };
}

export function getLandmarkName(key: string): string {
  if (isCustomKey(key)) return key.slice(CUSTOM_PREFIX.length);
  const { baseKey, side } = parseLandmarkKey(key);
  return prefixSide(LANDMARK_DEFINITIONS[baseKey]?.name ?? baseKey, side);
}

/** Tells the user how to find a landmark in `view`. */
export function getLandmarkHint(key: string, view: PhotoView): string {
  const definition = LANDMARK_DEFINITIONS[parseLandmarkKey(key).baseKey];
  if (!definition) return "Your own point. Place it the same way every time.";
  if (view === "back") return definition.backHint ?? definition.hint;
  if (isSideView(view)) return definition.sideHint ?? definition.hint;
  return definition.hint;
}

/** Returns the landmark with `key`, unless it is unplaced or lost. */
export function findLandmark(landmarks: readonly Landmark[], key: string): Landmark | undefined {
  return landmarks.find((landmark) => landmark.key === key && !landmark.lost);
}

/** Creates a `PointLookup` in image pixels. */
export function createPointLookup(landmarks: readonly Landmark[]): PointLookup {
  const getPoint: PointLookup = (key) => {
    if (!key.startsWith(MIDPOINT_PREFIX)) return findLandmark(landmarks, key) ?? MISSING_POINT;
    const baseKey = key.slice(MIDPOINT_PREFIX.length);
    return getMidpoint(getPoint(`${baseKey}_L`), getPoint(`${baseKey}_R`));
  };
  return getPoint;
}
