import { useEffect, useEffectEvent } from "react";
import type { PhotoSlot } from "../../../core/measure/types";
import type { Photo } from "../../../core/model/photo";
import { findSlotPhoto, type Session } from "../../../core/model/session";
import { useServices } from "../../../core/services";
import { useSessionFlow } from "../../sessions/hooks/use-session-flow";
import { updatePhoto, updateSession } from "../../sessions/store/session-store";
import { canUseTool } from "../../subscription/store/entitlement";
import { getChosenMode, movePhotoToSlot } from "../domain/placement-edits";
import { describeViewpoint, MANUAL_NOTICE, type PlacementNotice } from "../domain/placement-notice";
import { findCorrectSlot, type Viewpoint } from "../domain/view-correction";
import {
  cancelPlacement,
  dismissNotice,
  getCurrentNotice,
  type PlacementJob,
  runPlacement,
  usePlacementState,
} from "../store/placement-store";
import { useFaceDetection } from "./use-face-detection";

interface NoticeAction {
  readonly label: string;
  onPress(): void;
}

export interface Placement {
  /** True while auto-position or marker recognition runs. Never true in manual mode. */
  readonly isRunning: boolean;
  readonly notice?: PlacementNotice;
  /** What the user can do about `notice`, with the recommended action first. */
  readonly actions: readonly NoticeAction[];
  cancelPlacement(): void;
  dismissNotice(): void;
}

/** Returns undefined when the session has no free slot for `viewpoint`. */
function createCorrectionAction(job: PlacementJob, viewpoint: Viewpoint): NoticeAction | undefined {
  const { session, photo, slot } = job;
  const { view, cameraEnd } = viewpoint;
  const name = describeViewpoint(viewpoint);
  if (view === slot.view) {
    return {
      label: `Use as ${name}`,
      onPress() {
        updatePhoto(session.id, photo.id, (draft) => (draft.cameraEnd = cameraEnd));
        void runPlacement({ ...job, photo: { ...photo, cameraEnd } });
      },
    };
  }
  const correctSlot = findCorrectSlot(session, slot, view);
  if (!correctSlot) return undefined;
  return {
    label: findSlotPhoto(session, correctSlot.id) ? `Swap with ${name}` : `Use as ${name}`,
    onPress: () =>
      updateSession(session.id, (draft) => movePhotoToSlot(draft, photo.id, correctSlot)),
  };
}

/** Places the landmarks and finds the faces of a photo that is opened for the first time. */
export function usePlacement(session: Session, photo: Photo, slot: PhotoSlot): Placement {
  const job = { services: useServices(), session, photo, slot };
  const { retakePhoto } = useSessionFlow();
  const state = usePlacementState(photo);

  const isPending = !photo.placementDone && photo.mode === undefined;
  const startPlacement = useEffectEvent(() => runPlacement(job));
  useEffect(() => {
    if (isPending) void startPlacement();
  }, [isPending, photo.uri, photo.slotId]);
  useFaceDetection(session.id, photo, !isPending);

  function listActions({ action, otherViewpoint }: PlacementNotice): NoticeAction[] {
    const retake = { label: "Retake photo", onPress: () => retakePhoto(session.id, slot.id) };
    if (action === "retake") return [retake];
    if (action === "retry") {
      return [{ label: "Place automatically", onPress: () => void runPlacement(job) }];
    }
    if (!otherViewpoint) return [];
    const keep = {
      label: "Keep as is",
      onPress: () => void runPlacement({ ...job, isViewConfirmed: true }),
    };
    return [createCorrectionAction(job, otherViewpoint) ?? retake, keep];
  }

  const chosenMode = getChosenMode(session);
  const isAutomatic = chosenMode !== "manual" && canUseTool(chosenMode);
  // Notices are not stored, so after a restart or a crop an unmarked photo gets a general one.
  const canRetry = isAutomatic && photo.mode === "manual" && photo.landmarks.length === 0;
  const notice = !state && canRetry ? MANUAL_NOTICE : getCurrentNotice(state, photo);
  return {
    isRunning: state?.controller !== undefined || (isPending && isAutomatic),
    notice,
    actions: notice ? listActions(notice) : [],
    cancelPlacement: () => cancelPlacement(job),
    dismissNotice: () => dismissNotice(photo),
  };
}
