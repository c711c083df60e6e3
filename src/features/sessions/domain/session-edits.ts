import type { Photo } from "../../../core/model/photo";
import type { Session } from "../../../core/model/session";

// These functions mutate the immer draft that `updateSession` passes to its recipe.

/** Adds `photo`, replacing any photo in the same slot. */
export function setSlotPhoto(session: Session, photo: Photo): void {
  session.photos = [...session.photos.filter(({ slotId }) => slotId !== photo.slotId), photo];
  session.skippedTaskIds = session.skippedTaskIds.filter((id) => id !== photo.slotId);
}

export function skipTask(session: Session, taskId: string): void {
  if (!session.skippedTaskIds.includes(taskId)) session.skippedTaskIds.push(taskId);
}

export function removeSlotPhoto(session: Session, slotId: string): void {
  session.photos = session.photos.filter((photo) => photo.slotId !== slotId);
  skipTask(session, slotId);
}
