import type { Storage } from "../../../core/storage/storage";

/** One session, one subject or, with neither id, everyone. `sessionId` requires `subjectId`. */
export interface ExportScope {
  readonly subjectId?: string;
  readonly sessionId?: string;
}

export interface SubjectSessions {
  readonly subjectId: string;
  /** From oldest to newest. */
  readonly sessionIds: readonly string[];
  /** The timestamp of the subject's first saved session, whether or not it is in scope. */
  readonly baselineDate?: string;
}

/** Lists the sessions in `scope` without reading any. A draft is listed only by its own id. */
export async function listScopeSessions(
  storage: Storage,
  scope: ExportScope,
): Promise<SubjectSessions[]> {
  const subjectIds = scope.subjectId
    ? [scope.subjectId]
    : (await storage.subjects.list()).map(({ id }) => id).sort();

  const groups: SubjectSessions[] = [];
  for (const subjectId of subjectIds) {
    const timeline = (await storage.sessions.listSummaries(subjectId)).reverse();
    const saved = timeline.filter(({ status }) => status === "complete");
    const included = scope.sessionId ? timeline.filter(({ id }) => id === scope.sessionId) : saved;
    const sessionIds = included.map(({ id }) => id);
    if (sessionIds.length > 0) groups.push({ subjectId, sessionIds, baselineDate: saved[0]?.date });
  }
  return groups;
}

export function countSessions(groups: readonly SubjectSessions[]): number {
  return groups.reduce((count, { sessionIds }) => count + sessionIds.length, 0);
}
