import { create } from "zustand";
import { listSlotLandmarks, listSlotStickers } from "../../../core/measure/slots";
import type { PhotoSlot } from "../../../core/measure/types";
import type { Photo } from "../../../core/model/photo";
import type { Session } from "../../../core/model/session";
import type { Services } from "../../../core/services";
import { getSession } from "../../sessions/store/session-store";
import { canUseTool } from "../../subscription/store/entitlement";
import { type AutomaticMode, computePlacement } from "../domain/compute-placement";
import { addPlacedPoints, getChosenMode, setPhotoMode } from "../domain/placement-edits";
import {
  createLockedNotice,
  createResultNotice,
  createViewNotice,
  FAILED_NOTICE,
  MANUAL_NOTICE,
  type PlacementNotice,
} from "../domain/placement-notice";
import { detectOtherViewpoint } from "../domain/view-correction";
import { updateSamePhoto } from "./update-same-photo";

export interface PlacementJob {
  readonly services: Services;
  readonly session: Session;
  readonly photo: Photo;
  readonly slot: PhotoSlot;
  /** True once the user has said that the photo shows the view of `slot`. */
  readonly isViewConfirmed?: boolean;
}

interface PlacementState {
  /** Present while the placement runs. */
  readonly controller?: AbortController;
  readonly notice?: PlacementNotice;
  /** The number of confirmed landmarks when `notice` was raised. */
  readonly confirmedCount?: number;
}

/** A placement outlives the editor, so its result is stored even if the user has moved on. */
const usePlacementStore = create<Record<string, PlacementState | undefined>>(() => ({}));

const getStateKey = ({ slotId, uri }: Photo) => `${slotId} ${uri}`;

function setPlacementState(photo: Photo, state: PlacementState): void {
  usePlacementStore.setState({ [getStateKey(photo)]: state });
}

export function getPlacementState(photo: Photo): PlacementState | undefined {
  return usePlacementStore.getState()[getStateKey(photo)];
}

export function usePlacementState(photo: Photo): PlacementState | undefined {
  return usePlacementStore((states) => states[getStateKey(photo)]);
}

const countConfirmed = ({ landmarks }: Photo) =>
  landmarks.filter(({ confirmed }) => confirmed).length;

/** A notice covers part of the photo, so it is hidden once the user places or checks a point. */
export function getCurrentNotice(state: PlacementState | undefined, photo: Photo) {
  return state?.confirmedCount === countConfirmed(photo) ? state.notice : undefined;
}

function finishPlacement({ session, photo }: PlacementJob, notice?: PlacementNotice): void {
  const placedPhoto = getSession(session.id)?.photos.find(({ id }) => id === photo.id);
  setPlacementState(photo, { notice, confirmedCount: placedPhoto && countConfirmed(placedPhoto) });
}

async function analyzePhoto(job: PlacementJob, mode: AutomaticMode, signal: AbortSignal) {
  const { services, photo, slot } = job;
  const { files, pictures } = services.device;
  if (!photo.uri) throw new Error(`Photo ${photo.id} has no file.`);
  const pixels = await pictures.openPixels(await files.getUri(photo.uri));
  try {
    const detection = await services.poseDetector.detect(pixels, signal);
    const otherViewpoint = job.isViewConfirmed ? undefined : detectOtherViewpoint(detection, photo);
    if (otherViewpoint) {
      const placed = { landmarks: [], markers: [] };
      return { detection, placed, notice: createViewNotice(photo, otherViewpoint) };
    }
    const placed = computePlacement(pixels, detection, {
      mode,
      view: photo.view,
      cameraEnd: photo.cameraEnd,
      landmarkKeys: listSlotLandmarks(slot),
      stickerKeys: listSlotStickers(slot),
    });
    return { detection, placed, notice: createResultNotice(slot, mode, detection, placed) };
  } finally {
    pixels.close();
  }
}

/** Leaves `placementDone` false until `ensureFacesDetected` has found the faces. */
function switchToManual(job: PlacementJob, notice?: PlacementNotice): void {
  updateSamePhoto(job.session.id, job.photo, (sessionDraft, draft) =>
    setPhotoMode(sessionDraft, draft, "manual"),
  );
  finishPlacement(job, notice);
}

/** Places the landmarks of a photo in its session's mode, or falls back to manual. Never rejects. */
export async function runPlacement(job: PlacementJob): Promise<void> {
  const { session, photo } = job;
  const mode = getChosenMode(session);
  if (getPlacementState(photo)?.controller) return;
  if (mode === "manual") return switchToManual(job);
  if (!canUseTool(mode)) return switchToManual(job, createLockedNotice(mode));

  const controller = new AbortController();
  setPlacementState(photo, { controller });
  const result = await analyzePhoto(job, mode, controller.signal).catch(() => undefined);
  if (controller.signal.aborted) return;
  if (!result) return switchToManual(job, FAILED_NOTICE);

  updateSamePhoto(session.id, photo, (sessionDraft, draft) => {
    addPlacedPoints(sessionDraft, draft, result.placed);
    draft.faceRects = [...result.detection.faceRects];
    draft.placementDone = true;
  });
  finishPlacement(job, result.notice);
}

export function cancelPlacement(job: PlacementJob): void {
  const controller = getPlacementState(job.photo)?.controller;
  if (!controller) return;
  controller.abort();
  switchToManual(job, MANUAL_NOTICE);
}

export function dismissNotice(photo: Photo): void {
  setPlacementState(photo, {});
}
