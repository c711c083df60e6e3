import { useCallback } from "react";
import { findSlotPhoto, type Session } from "../../../core/model/session";
import type { Storage } from "../../../core/storage/storage";
import { useStoredData } from "../../../core/storage/use-stored-data";

const MAX_SEARCHED_SESSIONS = 20;

/** Returns the subject's most recent saved photo for the same slot. */
export function usePreviousPhoto({ id: sessionId, subjectId }: Session, slotId: string) {
  const findPreviousPhoto = useCallback(
    async (storage: Storage) => {
      const timeline = await storage.sessions.listSummaries(subjectId);
      const candidates = timeline.filter(
        ({ id, status }) => id !== sessionId && status === "complete",
      );
      for (const { id } of candidates.slice(0, MAX_SEARCHED_SESSIONS)) {
        const session = await storage.sessions.get(id);
        const photo = session && findSlotPhoto(session, slotId);
        if (photo?.uri) return photo;
      }
    },
    [sessionId, subjectId, slotId],
  );
  return useStoredData(findPreviousPhoto).data;
}
