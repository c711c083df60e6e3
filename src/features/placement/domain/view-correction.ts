import { listSlots } from "../../../core/measure/slots";
import type { PhotoSlot } from "../../../core/measure/types";
import type { Photo } from "../../../core/model/photo";
import type { PhotoView } from "../../../core/model/primitives";
import { findSlotPhoto, type Session } from "../../../core/model/session";
import { detectView } from "../../../core/vision/estimation/detect-view";
import { createSkeleton } from "../../../core/vision/estimation/skeleton";
import type { PoseDetection } from "../../../core/vision/pose-detector";

export type Viewpoint = Pick<Photo, "view" | "cameraEnd">;

/** Returns the camera's end in a bend photo, when the shoulders' depth and the hips' order agree. */
export function detectCameraEnd(detection: PoseDetection): Photo["cameraEnd"] {
  if (detection.landmarks.length === 0) return undefined;
  const { getJoint } = createSkeleton(detection);
  const areShouldersNearer =
    getJoint("shoulder", "left").depth + getJoint("shoulder", "right").depth < 0;
  const isFacingCamera = getJoint("hip", "left").x > getJoint("hip", "right").x;
  if (areShouldersNearer !== isFacingCamera) return undefined;
  return isFacingCamera ? "head" : "behind";
}

/** Returns the viewpoint that the picture clearly shows, when that is not the one of `photo`. */
export function detectOtherViewpoint(
  detection: PoseDetection,
  photo: Viewpoint,
): Viewpoint | undefined {
  if (photo.view === "custom") return undefined;
  if (photo.view === "bend") {
    const cameraEnd = detectCameraEnd(detection);
    return cameraEnd && cameraEnd !== (photo.cameraEnd ?? "behind")
      ? { view: "bend", cameraEnd }
      : undefined;
  }
  const view = detectView(detection);
  return view && view !== photo.view ? { view } : undefined;
}

/** Returns the slot for the same stance as `slot` in `view`, unless a marked photo fills it. */
export function findCorrectSlot(
  session: Session,
  slot: PhotoSlot,
  view: PhotoView,
): PhotoSlot | undefined {
  return listSlots(session.steps).find(
    (candidate) =>
      candidate.view === view &&
      candidate.movement === slot.movement &&
      !findSlotPhoto(session, candidate.id)?.landmarks.length,
  );
}
