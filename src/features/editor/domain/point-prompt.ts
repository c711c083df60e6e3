import { findLandmark } from "../../../core/measure/landmarks";
import type { LandmarkGroup, PhotoSlot } from "../../../core/measure/types";
import type { Photo } from "../../../core/model/photo";

/** What the editor asks for: to place a landmark, check an estimate, or adjust a confirmed one. */
export interface PointPrompt {
  readonly action: "place" | "check" | "adjust";
  readonly key: string;
}

export interface PointSelection {
  /** The placed landmark that the user is looking at. */
  readonly reviewKey?: string;
  /** Landmarks that the user chose to place, ahead of the required ones. */
  readonly requestedKeys?: readonly string[];
}

/** Returns undefined when nothing is left to place and no landmark is under review. */
export function getPointPrompt(
  photo: Photo,
  slot: PhotoSlot,
  { reviewKey, requestedKeys = [] }: PointSelection,
): PointPrompt | undefined {
  const reviewed = reviewKey && findLandmark(photo.landmarks, reviewKey);
  if (reviewed) return { action: reviewed.confirmed ? "adjust" : "check", key: reviewed.key };
  const key = [...requestedKeys, ...slot.requiredLandmarks].find(
    (candidate) => !findLandmark(photo.landmarks, candidate),
  );
  return key === undefined ? undefined : { action: "place", key };
}

export function listIncompleteGroups(photo: Photo, slot: PhotoSlot): LandmarkGroup[] {
  return slot.optionalGroups.filter((group) =>
    group.landmarks.some((key) => !findLandmark(photo.landmarks, key)),
  );
}
