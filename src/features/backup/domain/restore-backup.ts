import { listSessionFiles, type Session } from "../../../core/model/session";
import type { StorageServices } from "../../../core/services";
import { readSubjectIndex, readTimeline, sortNewestFirst } from "../../../core/storage/indexes";
import { writeSettings } from "../../../core/storage/settings-repository";
import { summarizeSession, summarizeSubject } from "../../../core/storage/summaries";
import {
  PROTOCOLS,
  SESSIONS,
  SINGLETON_ID,
  SUBJECT_INDEX,
  SUBJECTS,
  SURVEYS,
  type Table,
  TIMELINES,
} from "../../../core/storage/tables";
import type { Transaction } from "../../../core/storage/transaction";
import { UserFacingError } from "../../../core/text/user-facing-error";
import { isNewer } from "./merge-backup";
import type { OpenBackup } from "./open-backup";
import {
  type FileReservation,
  removeUnreferencedFiles,
  reserveMissingFiles,
  restoreFiles,
} from "./restore-files";
import {
  needsSameFiles,
  planRestore,
  type RestorePlan,
  type SessionPlan,
  type SubjectPlan,
} from "./restore-plan";

/** Sets `maskFixed` by where each file came from, so that no original passes for a masked copy. */
function applyMaskState({ local, merged }: SessionPlan, restoredPaths: Set<string>): Session {
  const isMasked = (path: string) =>
    restoredPaths.has(path) ||
    (local?.photos ?? []).some(({ uri, maskFixed }) => uri === path && maskFixed);
  const photos = merged.photos.map((photo) =>
    photo.uri ? { ...photo, maskFixed: isMasked(photo.uri) } : photo,
  );
  return { ...merged, photos };
}

async function writeSubjectPlan(
  transaction: Transaction,
  { subject, sessionPlans }: SubjectPlan,
  restoredPaths: Set<string>,
) {
  const changedPlans = sessionPlans.filter(
    ({ local, merged, paths }) => merged !== local || paths.some((path) => restoredPaths.has(path)),
  );
  const isStored = await transaction.has(SUBJECTS, subject.id);
  const oldTimeline = isStored ? await readTimeline(transaction, subject.id) : [];
  const summariesById = new Map(oldTimeline.map((summary) => [summary.id, summary]));
  for (const plan of changedPlans) {
    const session = applyMaskState(plan, restoredPaths);
    transaction.put(SESSIONS, session.id, session);
    transaction.replaceFiles(
      plan.local ? listSessionFiles(plan.local) : [],
      listSessionFiles(session),
    );
    summariesById.set(session.id, summarizeSession(session));
  }
  const timeline = sortNewestFirst([...summariesById.values()]);
  transaction.put(SUBJECTS, subject.id, subject);
  transaction.put(TIMELINES, subject.id, timeline);
  return { summary: summarizeSubject(subject, timeline), changedCount: changedPlans.length };
}

async function writeNewerRecords<T extends { id: string; updatedAt: string }>(
  transaction: Transaction,
  table: Table<T>,
  records: readonly T[],
) {
  for (const record of records) {
    if (isNewer(record, await transaction.get(table, record.id))) {
      transaction.put(table, record.id, record);
    }
  }
}

/** Returns the number of sessions that were added or updated. */
async function writePlan(
  transaction: Transaction,
  { subjectPlans, branding }: RestorePlan,
  { missingPaths, reservedPaths }: FileReservation,
): Promise<number> {
  const restoredPaths = new Set(missingPaths);
  const index = new Map((await readSubjectIndex(transaction)).map((entry) => [entry.id, entry]));
  let sessionCount = 0;
  for (const plan of subjectPlans) {
    const { summary, changedCount } = await writeSubjectPlan(transaction, plan, restoredPaths);
    index.set(summary.id, summary);
    sessionCount += changedCount;
  }
  transaction.put(SUBJECT_INDEX, SINGLETON_ID, [...index.values()]);
  transaction.replaceFiles([], reservedPaths);
  await writeSettings(transaction, branding);
  return sessionCount;
}

/**
 * Merges `backup` into storage in one transaction; of two versions of a record, the newer wins.
 * Consumes the extracted files. Returns the number of sessions that were added or updated.
 */
export async function restoreBackup(
  { device, storage: { database } }: StorageServices,
  backup: OpenBackup,
  onProgress?: (progress: number) => void,
): Promise<number> {
  const initialPlan = await planRestore(database, backup);
  const reservation = await database.transact((transaction) =>
    reserveMissingFiles(transaction, device.files, initialPlan),
  );
  try {
    await restoreFiles(device, backup, reservation.missingPaths, onProgress);
    return await database.transact(async (transaction) => {
      const plan = await planRestore(transaction, backup);
      if (!needsSameFiles(plan, initialPlan)) {
        throw new UserFacingError("Your data changed during the restore. Start it again.");
      }
      await writeNewerRecords(transaction, SURVEYS, backup.manifest.surveys);
      await writeNewerRecords(transaction, PROTOCOLS, backup.manifest.protocols);
      return writePlan(transaction, plan, reservation);
    });
  } catch (error) {
    // A full device needs the space back now. If this fails too, the next launch sweeps the files.
    await database
      .transact((transaction) =>
        removeUnreferencedFiles(transaction, device.files, reservation.reservedPaths),
      )
      .catch(() => undefined);
    throw error;
  }
}
