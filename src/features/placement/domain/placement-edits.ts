import { findLandmark } from "../../../core/measure/landmarks";
import type { PhotoSlot } from "../../../core/measure/types";
import type { Photo } from "../../../core/model/photo";
import type { Mode } from "../../../core/model/primitives";
import { findSlotPhoto, type Session } from "../../../core/model/session";
import type { PlacedPoints } from "./compute-placement";

/** The mode in which new photos of `session` are placed. */
export function getChosenMode(session: Pick<Session, "mode" | "chosenMode">): Mode {
  return session.chosenMode ?? session.mode;
}

// The functions below mutate the immer draft that `updateSession` passes to its recipe.

/** Sessions are compared by mode, so a session takes the least automatic mode of its photos. */
export function setPhotoMode(session: Session, photo: Photo, mode: Mode | undefined): void {
  photo.mode = mode;
  const chosenMode = getChosenMode(session);
  const fallbackMode = (["manual", "auto"] as const).find((candidate) =>
    session.photos.some((other) => other.mode === candidate),
  );
  session.mode = fallbackMode ?? chosenMode;
  session.chosenMode = session.mode === chosenMode ? undefined : chosenMode;
}

/** Adds the landmarks that `photo` lacks, so a point that the user has placed stays. */
export function addPlacedPoints(session: Session, photo: Photo, placed: PlacedPoints): void {
  const added = placed.landmarks.filter(({ key }) => !findLandmark(photo.landmarks, key));
  const isMostlyHandPlaced = photo.landmarks.length >= added.length;
  photo.landmarks.push(...added);
  photo.markers = placed.markers;
  const automaticMode = added.some(({ source }) => source === "green") ? "green" : "auto";
  setPhotoMode(session, photo, isMostlyHandPlaced ? "manual" : automaticMode);
}

/**
 * Moves a photo to `slot`, and any photo there to the slot that it leaves. Each keeps its points,
 * rulers and masks; one that has no points is placed afresh.
 */
export function movePhotoToSlot(
  session: Session,
  photoId: string,
  slot: Pick<PhotoSlot, "id" | "view">,
): void {
  function assignSlot(photo: Photo, { id, view }: typeof slot): void {
    photo.slotId = id;
    photo.view = view;
    if (photo.landmarks.length > 0) return;
    photo.placementDone = false;
    setPhotoMode(session, photo, undefined);
  }

  const photo = session.photos.find(({ id }) => id === photoId);
  if (!photo) return;
  const displacedPhoto = findSlotPhoto(session, slot.id);
  if (displacedPhoto) assignSlot(displacedPhoto, { id: photo.slotId, view: photo.view });
  assignSlot(photo, slot);
  session.skippedTaskIds = session.skippedTaskIds.filter((id) => id !== slot.id);
}
