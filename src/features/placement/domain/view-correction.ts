import { listSlots } from "../../../core/measure/slots";
import type { PhotoSlot } from "../../../core/measure/types";
import type { PhotoView } from "../../../core/model/primitives";
import { findSlotPhoto, type Session } from "../../../core/model/session";
import { detectView } from "../../../core/vision/estimation/detect-view";
import type { PoseDetection } from "../../../core/vision/pose-detector";

/** Returns the view that the photo clearly shows, when that is not `expectedView`. */
export function detectOtherView(
  detection: PoseDetection,
  expectedView: PhotoView,
): PhotoView | undefined {
  if (expectedView === "bend" || expectedView === "custom") return undefined;
  const view = detectView(detection);
  return view === expectedView ? undefined : view;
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
