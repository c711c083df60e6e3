import type { Photo } from "../model/photo";
import { isSideView, toBodyFrame } from "./body-frame";
import { evaluateMeasure } from "./engine";
import { createPointLookup, parseLandmarkKey, toSideKey } from "./landmarks";
import { listVisibleLandmarks } from "./slots";
import type { PhotoSlot } from "./types";

export const FACING_WARNING = "facing";

/** Arms can cross the midline, so their order says nothing about a mix-up. */
const CROSSING_BASE_KEYS = ["elbow", "wrist"];

/** In anyone who stands upright, the second landmark lies in front of the first. */
const BACK_TO_FRONT_PAIRS = [
  ["tragus", "canthus"],
  ["C7", "tragus"],
  ["psis", "asis"],
  ["heel", "toe"],
] as const;

const LIMB_FLEXION_KEYS = ["elbow_flexion", "hip_flexion", "knee_flexion"];

/** None of those joints bends this far the other way. */
const MIN_PLAUSIBLE_FLEXION_DEG = -40;

/** The distance from `fromKey` to `toKey` along the body frame's x axis; NaN if one is missing. */
function getBodyOffset(photo: Photo, fromKey: string, toKey: string): number {
  const getPoint = createPointLookup(photo.landmarks);
  return toBodyFrame(getPoint(toKey), photo).x - toBodyFrame(getPoint(fromKey), photo).x;
}

/** The keys, without their side suffix, of every left or right landmark of `photo`. */
export function listSidedBaseKeys({ landmarks }: Pick<Photo, "landmarks">): string[] {
  const sidedKeys = landmarks.map(({ key }) => parseLandmarkKey(key)).filter(({ side }) => side);
  return [...new Set(sidedKeys.map(({ baseKey }) => baseKey))];
}

/** The base keys of the pairs whose left landmark lies on the subject's right. */
export function listSwappedPairs(photo: Photo, slot: PhotoSlot): string[] {
  if (photo.view === "custom" || isSideView(photo.view)) return [];
  return listSidedBaseKeys({ landmarks: listVisibleLandmarks(photo, slot) }).filter(
    (baseKey) =>
      !CROSSING_BASE_KEYS.includes(baseKey) &&
      getBodyOffset(photo, toSideKey(baseKey, "left"), toSideKey(baseKey, "right")) < 0,
  );
}

function hasImpossibleFlexion(photo: Photo, slot: PhotoSlot): boolean {
  return slot.measures
    .filter(({ key }) => LIMB_FLEXION_KEYS.includes(key))
    .some((measure) => (evaluateMeasure(measure, photo)?.value ?? 0) < MIN_PLAUSIBLE_FLEXION_DEG);
}

/** True when the landmarks of a side view imply that the other side faces the camera. */
export function isFacingReversed(photo: Photo, slot: PhotoSlot): boolean {
  if (!isSideView(photo.view)) return false;
  if (slot.phase === "end") return hasImpossibleFlexion(photo, slot);
  const visiblePhoto = { ...photo, landmarks: listVisibleLandmarks(photo, slot) };
  const offsets = BACK_TO_FRONT_PAIRS.map(([backKey, frontKey]) =>
    getBodyOffset(visiblePhoto, backKey, frontKey),
  );
  return offsets.filter(Number.isFinite).reduce((sum, offset) => sum + offset, 0) < 0;
}

/**
 * The suspected left-right mix-ups that the user has not dismissed: the base key of each swapped
 * pair, or `FACING_WARNING`. Either would reverse the sign of a measure.
 */
export function listSideWarnings(photo: Photo, slot: PhotoSlot): string[] {
  const warnings = isFacingReversed(photo, slot) ? [FACING_WARNING] : listSwappedPairs(photo, slot);
  return warnings.filter((warning) => !photo.dismissedWarnings?.includes(warning));
}
