import { recalculateSession } from "../measure/recalculate-session";
import { listSessionFiles, type Session } from "../model/session";
import type { Subject } from "../model/subject";
import { UserFacingError } from "../text/user-facing-error";
import type { Database } from "./database";
import { getSessionDirectory } from "./file-paths";
import { readTimeline, writeTimelineEntry } from "./indexes";
import { mergeSessionEdits } from "./merge-session-edits";
import { requireSubject } from "./subject-repository";
import { summarizeSession } from "./summaries";
import { SESSIONS } from "./tables";
import type { Transaction } from "./transaction";

const EMPTY_DRAFT_LIFETIME_MS = 24 * 60 * 60 * 1000;

type SessionRef = Pick<Session, "id" | "subjectId">;

/** `updatedAt` also detects concurrent writes, so it increases even within one millisecond. */
function getNextUpdateTime(stored: Session | undefined): string {
  const earliestTime = stored ? Date.parse(stored.updatedAt) + 1 : 0;
  return new Date(Math.max(Date.now(), earliestTime)).toISOString();
}

async function removeSession(transaction: Transaction, subject: Subject, sessionId: string) {
  transaction.remove(SESSIONS, sessionId);
  transaction.removeDirectory(getSessionDirectory({ id: sessionId, subjectId: subject.id }));
  await writeTimelineEntry(transaction, subject, sessionId);
}

/** Removes drafts that never got a photo. A recent one may still be open in another tab. */
async function removeAbandonedDrafts(transaction: Transaction, subject: Subject) {
  for (const { id, isEmpty, date } of await readTimeline(transaction, subject.id)) {
    if (isEmpty && Date.now() - Date.parse(date) > EMPTY_DRAFT_LIFETIME_MS) {
      await removeSession(transaction, subject, id);
    }
  }
}

async function saveSession(transaction: Transaction, edited: Session, base?: Session) {
  const subject = await requireSubject(transaction, edited.subjectId);
  const stored = await transaction.get(SESSIONS, edited.id);
  const isDeleted = base && !stored && !(await transaction.has(SESSIONS, edited.id));
  if (isDeleted) throw new UserFacingError("This assessment has been deleted.");

  if (!stored) await removeAbandonedDrafts(transaction, subject);

  const isConcurrent = base && stored && stored.updatedAt !== base.updatedAt;
  const merged = isConcurrent ? mergeSessionEdits(base, edited, stored) : edited;
  const session = recalculateSession({ ...merged, updatedAt: getNextUpdateTime(stored) });
  transaction.put(SESSIONS, session.id, session);
  transaction.replaceFiles(stored ? listSessionFiles(stored) : [], listSessionFiles(session));
  await writeTimelineEntry(transaction, subject, session.id, summarizeSession(session));
  return session;
}

export function createSessionRepository(database: Database) {
  return {
    get: (sessionId: string) => database.get(SESSIONS, sessionId),

    getMany: (sessionIds: readonly string[]) => database.getMany(SESSIONS, sessionIds),

    /** The subject's timeline, from newest to oldest. */
    listSummaries: async (subjectId: string) =>
      (await readTimeline(database, subjectId)).filter((summary) => !summary.isEmpty),

    /** The subject's saved sessions, from newest to oldest. */
    async listComplete(subjectId: string): Promise<Session[]> {
      const timeline = await readTimeline(database, subjectId);
      const sessionIds = timeline.filter(({ status }) => status === "complete").map(({ id }) => id);
      return database.getMany(SESSIONS, sessionIds);
    },

    /**
     * Stores `session` with recalculated metrics and deletes the files that it no longer references.
     * `base` is the stored version that was edited; what another tab has changed since is kept.
     */
    save: (session: Session, base?: Session) =>
      database.transact((transaction) => saveSession(transaction, session, base)),

    remove: (session: SessionRef) =>
      database.transact(async (transaction) => {
        const subject = await requireSubject(transaction, session.subjectId);
        await removeSession(transaction, subject, session.id);
      }),
  };
}
