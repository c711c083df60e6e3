import { useCallback } from "react";
import type { Storage } from "../../../core/storage/storage";
import { useStoredData } from "../../../core/storage/use-stored-data";
import { listViewComparisons } from "../domain/comparison";
import { resolveSessionPair, type SessionIds } from "../domain/session-pair";

/** Resolves with undefined unless the subject has two saved sessions. */
async function loadComparison(storage: Storage, subjectId: string, sessionIds: SessionIds) {
  const [subject, summaries] = await Promise.all([
    storage.subjects.get(subjectId),
    storage.sessions.listSummaries(subjectId),
  ]);
  const timeline = summaries.filter(({ status }) => status === "complete");
  const selection = resolveSessionPair(timeline, sessionIds);
  if (!subject || !selection) return undefined;

  const [before, after] = await storage.sessions.getMany([selection.before.id, selection.after.id]);
  if (!before || !after) return undefined;
  const sessions = { before, after };
  return { subject, timeline, selection, sessions, views: listViewComparisons(sessions) };
}

export function useComparison(subjectId: string, { beforeId, afterId }: SessionIds) {
  return useStoredData(
    useCallback(
      (storage: Storage) => loadComparison(storage, subjectId, { beforeId, afterId }),
      [subjectId, beforeId, afterId],
    ),
  );
}
