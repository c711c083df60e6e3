import { isSideView, toBodyFrame } from "../../../core/measure/body-frame";
import { toPairKeys } from "../../../core/measure/landmark-catalog";
import {
  createPointLookup,
  findLandmark,
  getOppositeSide,
  parseLandmarkKey,
  toSideKey,
} from "../../../core/measure/landmarks";
import { listSlotLandmarks } from "../../../core/measure/slots";
import type { PhotoSlot } from "../../../core/measure/types";
import type { Photo } from "../../../core/model/photo";
import { listVisibleLandmarks } from "./landmark-edits";

/** Arms can cross the midline, so their order says nothing about a mix-up. */
const CROSSING_BASE_KEYS = ["elbow", "wrist"];

/** In anyone who stands upright, the second landmark lies in front of the first. */
const BACK_TO_FRONT_PAIRS = [
  ["tragus", "canthus"],
  ["C7", "tragus"],
  ["psis", "asis"],
  ["heel", "toe"],
] as const;

/** The distance from `fromKey` to `toKey` along the body frame's x axis; NaN if one is missing. */
function getBodyOffset(photo: Photo, fromKey: string, toKey: string): number {
  const getPoint = createPointLookup(photo.landmarks);
  return toBodyFrame(getPoint(toKey), photo).x - toBodyFrame(getPoint(fromKey), photo).x;
}

/** The keys, without their side suffix, of every left or right landmark of `photo`. */
function listSidedBaseKeys({ landmarks }: Pick<Photo, "landmarks">): string[] {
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

/** True when the landmarks of an upright side view imply that the other side faces the camera. */
export function isFacingReversed(photo: Photo, slot: PhotoSlot): boolean {
  if (!isSideView(photo.view) || slot.phase === "end") return false;
  const visiblePhoto = { ...photo, landmarks: listVisibleLandmarks(photo, slot) };
  const offsets = BACK_TO_FRONT_PAIRS.map(([backKey, frontKey]) =>
    getBodyOffset(visiblePhoto, backKey, frontKey),
  );
  return offsets.filter(Number.isFinite).reduce((sum, offset) => sum + offset, 0) < 0;
}

/** Exchanges left and right in the landmarks named by `baseKeys`. Mutates an immer draft. */
export function swapSides(photo: Photo, baseKeys: readonly string[]): void {
  for (const landmark of photo.landmarks) {
    const { baseKey, side } = parseLandmarkKey(landmark.key);
    if (side && baseKeys.includes(baseKey))
      landmark.key = toSideKey(baseKey, getOppositeSide(side));
  }
}

/**
 * Relabels the landmarks of a photo whose apparent left turns out to be the subject's right. Pairs
 * that were already reversed keep their keys, and so does the one limb that `slot` measures.
 */
export function reverseSides(photo: Photo, slot: PhotoSlot): void {
  const swappedBaseKeys = listSwappedPairs(photo, slot);
  const slotKeys = listSlotLandmarks(slot);
  const isSingleLimb = (baseKey: string) =>
    toPairKeys(baseKey).filter((key) => slotKeys.includes(key)).length === 1 &&
    !toPairKeys(baseKey).every((key) => findLandmark(photo.landmarks, key));
  swapSides(
    photo,
    listSidedBaseKeys(photo).filter((key) => !swappedBaseKeys.includes(key) && !isSingleLimb(key)),
  );
}

/** Moves a bend view's camera to the other end and relabels its landmarks to match. */
export function switchCameraEnd(photo: Photo, slot: PhotoSlot): void {
  reverseSides(photo, slot);
  photo.cameraEnd = photo.cameraEnd === "head" ? "behind" : "head";
}

/** Names what lies towards the left and the right edge of the photo. */
export function getEdgeLabels({ view, cameraEnd }: Pick<Photo, "view" | "cameraEnd">): string[] {
  if (view === "custom") return [];
  const labels = isSideView(view) ? ["Back", "Front"] : ["L", "R"];
  const isAxisRightward = toBodyFrame({ x: 1, y: 0 }, { view, cameraEnd, rollDeg: 0 }).x > 0;
  return isAxisRightward ? labels : labels.reverse();
}
