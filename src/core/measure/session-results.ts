import type { Photo } from "../model/photo";
import { findSlotPhoto, type Session } from "../model/session";
import { evaluateMeasure } from "./engine";
import { listSideWarnings } from "./side-warnings";
import { listMissingLandmarks, listSlots } from "./slots";
import type { Measure, MeasuredFrame, MeasureResult, PhotoSlot } from "./types";

export interface SlotResults {
  readonly slot: PhotoSlot;
  /** Absent when the view was skipped or is still to be captured. */
  readonly photo?: Photo;
  readonly results: readonly MeasureResult[];
  /** The slot's measures that have no value. */
  readonly notAssessed: readonly Measure[];
  /** Required landmarks that `photo` lacks; empty without a photo. */
  readonly missingLandmarks: readonly string[];
  readonly hasSideWarning: boolean;
}

/** Evaluates every measure of `slot` that has a value. */
export function evaluateSlot(
  slot: PhotoSlot,
  frame: MeasuredFrame,
  neutralFrame?: MeasuredFrame,
): MeasureResult[] {
  if (slot.neutralSlotId && !neutralFrame) return [];
  return slot.measures.flatMap((measure) => evaluateMeasure(measure, frame, neutralFrame) ?? []);
}

export function findNeutralPhoto(session: Session, slot: PhotoSlot): Photo | undefined {
  return slot.neutralSlotId ? findSlotPhoto(session, slot.neutralSlotId) : undefined;
}

export function evaluateSession(session: Session): SlotResults[] {
  return listSlots(session.steps).map((slot) => {
    const photo = findSlotPhoto(session, slot.id);
    const hasSideWarning = photo !== undefined && listSideWarnings(photo, slot).length > 0;
    const results =
      photo && !hasSideWarning ? evaluateSlot(slot, photo, findNeutralPhoto(session, slot)) : [];
    return {
      slot,
      photo,
      results,
      notAssessed: slot.measures.filter(
        (measure) => !results.some((result) => result.measure === measure),
      ),
      missingLandmarks: photo ? listMissingLandmarks(slot, photo.landmarks) : [],
      hasSideWarning,
    };
  });
}

/** True when `session` has a photo or a finished video, and every photo is fully marked. */
export function canCompleteSession(session: Session): boolean {
  const hasContent =
    session.photos.length > 0 || session.videos.some((video) => video.status === "complete");
  return (
    hasContent &&
    evaluateSession(session).every(
      ({ missingLandmarks, hasSideWarning }) => missingLandmarks.length === 0 && !hasSideWarning,
    )
  );
}
