import { produce } from "immer";
import { create } from "zustand";
import { recalculateSession } from "../../../core/measure/recalculate-session";
import type { Photo } from "../../../core/model/photo";
import type { Session } from "../../../core/model/session";
import { mergeChanges } from "../../../core/storage/merge-changes";
import type { Storage } from "../../../core/storage/storage";
import { UserFacingError } from "../../../core/text/user-facing-error";

/** A session in memory. Every change is saved at once; after a failure it stays here for a retry. */
interface OpenSession {
  readonly repository: Storage["sessions"];
  readonly session: Session;
  /** The last stored version. `session` is the same object when nothing is unsaved. */
  readonly saved?: Session;
  readonly pendingSave?: Promise<boolean>;
  readonly saveFailed?: boolean;
}

const useSessionStore = create<Record<string, OpenSession | undefined>>(() => ({}));

const getEntry = (sessionId: string) => useSessionStore.getState()[sessionId];

function patchEntry(sessionId: string, changes: Partial<OpenSession>): void {
  const entry = getEntry(sessionId);
  if (entry) useSessionStore.setState({ [sessionId]: { ...entry, ...changes } });
}

async function saveChanges(sessionId: string): Promise<boolean> {
  const entry = getEntry(sessionId);
  if (!entry || entry.session === entry.saved) return entry !== undefined;
  try {
    const saved = await entry.repository.save(entry.session, entry.saved);
    const latest = getSession(sessionId) ?? entry.session;
    const session = mergeChanges(entry.session, latest, saved);
    patchEntry(sessionId, { session, saved, saveFailed: false });
    return true;
  } catch (error) {
    // The repository refuses a session that another tab has deleted.
    if (error instanceof UserFacingError) closeSessions(({ id }) => id === sessionId);
    else patchEntry(sessionId, { saveFailed: true });
    return false;
  }
}

/** Resolves once the session's current state is stored, with false if that failed. */
export function flushSession(sessionId: string): Promise<boolean> {
  const previousSave = getEntry(sessionId)?.pendingSave ?? Promise.resolve(true);
  const pendingSave = previousSave.then(() => saveChanges(sessionId));
  patchEntry(sessionId, { pendingSave });
  return pendingSave;
}

export function getSession(sessionId: string): Session | undefined {
  return getEntry(sessionId)?.session;
}

export function useSession(sessionId: string): Session | undefined {
  return useSessionStore((state) => state[sessionId]?.session);
}

export function addSession({ sessions: repository }: Storage, session: Session): void {
  useSessionStore.setState({ [session.id]: { repository, session } });
  void flushSession(session.id);
}

/** Reads the stored session into memory, unless the one in memory has unsaved changes. */
export async function loadSession({ sessions: repository }: Storage, sessionId: string) {
  const sessionBeforeRead = getSession(sessionId);
  const saved = await repository.get(sessionId);
  const entry = getEntry(sessionId);
  const isUnchanged = entry?.session === sessionBeforeRead && entry?.session === entry?.saved;
  if (isUnchanged && entry?.saved?.updatedAt !== saved?.updatedAt) {
    useSessionStore.setState({ [sessionId]: saved && { repository, session: saved, saved } });
  }
  return getSession(sessionId);
}

/** Applies an immer `recipe` to an open session, recalculates it and saves it. */
export function updateSession(sessionId: string, recipe: (draft: Session) => void): void {
  const session = getSession(sessionId);
  if (!session) return;
  const edited = produce(session, (draft) => void recipe(draft));
  if (edited === session) return;
  patchEntry(sessionId, { session: recalculateSession(edited) });
  void flushSession(sessionId);
}

export function updatePhoto(sessionId: string, photoId: string, recipe: (draft: Photo) => void) {
  updateSession(sessionId, (session) => {
    const photo = session.photos.find(({ id }) => id === photoId);
    if (photo) recipe(photo);
  });
}

/** Drops the matching sessions from memory, after they were deleted from storage or replaced. */
export function closeSessions(predicate: (session: Session) => boolean): void {
  const keptEntries = Object.entries(useSessionStore.getState()).filter(
    ([, entry]) => entry && !predicate(entry.session),
  );
  useSessionStore.setState(Object.fromEntries(keptEntries), true);
}

export function useHasFailedSave(): boolean {
  return useSessionStore((state) => Object.values(state).some((entry) => entry?.saveFailed));
}

export async function flushAllSessions(): Promise<boolean> {
  const outcomes = await Promise.all(Object.keys(useSessionStore.getState()).map(flushSession));
  return outcomes.every(Boolean);
}
