import { isSideView, toBodyFrame } from "../../../core/measure/body-frame";
import { toPairKeys } from "../../../core/measure/landmark-catalog";
import {
  findLandmark,
  getOppositeSide,
  parseLandmarkKey,
  toSideKey,
} from "../../../core/measure/landmarks";
import { isAngleMetricKey } from "../../../core/measure/measures/survey-angles";
import {
  FACING_WARNING,
  listSidedBaseKeys,
  listSwappedPairs,
} from "../../../core/measure/side-warnings";
import { listSlotLandmarks } from "../../../core/measure/slots";
import type { PhotoSlot } from "../../../core/measure/types";
import type { Photo } from "../../../core/model/photo";

const LOWER_LEG_BASE_KEYS = ["knee", "calf", "achilles", "ankle", "heel", "toe"];

/**
 * True when the pose can explain `warnings`: crossed legs, the end of a movement or a survey's own
 * pose. Otherwise they are real, and ignoring them would give angles near 180°.
 */
export function canDismissSideWarnings(slot: PhotoSlot, warnings: readonly string[]): boolean {
  const isSurvey = !slot.phase && slot.measures.every(({ key }) => isAngleMetricKey(key));
  if (warnings.includes(FACING_WARNING)) return isSurvey;
  const areLegsCrossed = warnings.every((warning) => LOWER_LEG_BASE_KEYS.includes(warning));
  return areLegsCrossed || slot.phase === "end" || isSurvey;
}

/** Exchanges left and right in the landmarks named by `baseKeys`. Mutates an immer draft. */
export function swapSides(photo: Photo, baseKeys: readonly string[]): void {
  for (const landmark of photo.landmarks) {
    const { baseKey, side } = parseLandmarkKey(landmark.key);
    if (side && baseKeys.includes(baseKey)) {
      landmark.key = toSideKey(baseKey, getOppositeSide(side));
    }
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
