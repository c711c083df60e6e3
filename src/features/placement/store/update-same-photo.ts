import type { Photo } from "../../../core/model/photo";
import type { Session } from "../../../core/model/session";
import { updateSession } from "../../sessions/store/session-store";

/**
 * Applies `recipe` only while the session's photo has the same file and slot as `photo`. After a
 * crop, flip, retake or move, a result that was computed from `photo` no longer fits.
 */
export function updateSamePhoto(
  sessionId: string,
  photo: Photo,
  recipe: (session: Session, draft: Photo) => void,
): void {
  updateSession(sessionId, (session) => {
    const draft = session.photos.find(({ id }) => id === photo.id);
    if (draft && draft.uri === photo.uri && draft.slotId === photo.slotId) recipe(session, draft);
  });
}
