import { listSessionFiles, type Session } from "../../../core/model/session";
import { listSettingsFiles } from "../../../core/model/settings";
import type { Subject } from "../../../core/model/subject";
import type { StorageServices } from "../../../core/services";
import { readSubjectIndex, readTimeline, sortNewestFirst } from "../../../core/storage/indexes";
import type { RecordReader } from "../../../core/storage/record-reader";
import { readSettings, writeSettings } from "../../../core/storage/settings-repository";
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
import { THUMBNAIL_SIDE_PX } from "../../sessions/domain/create-photo";
import { getFileEntry, type SubjectRecords } from "./backup-format";
import { isNewer, mergeSession } from "./merge-backup";
import type { OpenBackup } from "./open-backup";

interface SubjectPlan {
  readonly subject: Subject;
  readonly isNew: boolean;
  readonly changes: readonly { readonly session: Session; readonly oldPaths: string[] }[];
}

async function planSubject(
  reader: RecordReader,
  { subject, sessions }: SubjectRecords,
): Promise<SubjectPlan> {
  const localSubject = await reader.get(SUBJECTS, subject.id);
  const localSessions = await reader.getMany(
    SESSIONS,
    sessions.map(({ id }) => id),
  );
  return {
    subject: localSubject && !isNewer(subject, localSubject) ? localSubject : subject,
    isNew: !localSubject,
    changes: sessions.flatMap((archived) => {
      const local = localSessions.find(({ id }) => id === archived.id);
      if (!isNewer(archived, local)) return [];
      return {
        session: mergeSession(local, archived),
        oldPaths: local ? listSessionFiles(local) : [],
      };
    }),
  };
}

async function planRestore(reader: RecordReader, { manifest, caseload }: OpenBackup) {
  const subjectPlans: SubjectPlan[] = [];
  for (const records of caseload) subjectPlans.push(await planSubject(reader, records));

  // Branding fills only what this device has not set.
  const settings = await readSettings(reader);
  const branding = {
    logoUri: settings.logoUri ?? manifest.branding.logoUri,
    bannerUri: settings.bannerUri ?? manifest.branding.bannerUri,
    contactText: settings.contactText || manifest.branding.contactText,
  };

  const changes = subjectPlans.flatMap((plan) => plan.changes);
  const sessions = changes.map(({ session }) => session);
  const oldPaths = new Set([
    ...listSettingsFiles(settings),
    ...changes.flatMap((change) => change.oldPaths),
  ]);
  const newPaths = [...listSettingsFiles(branding), ...sessions.flatMap(listSessionFiles)].filter(
    (path) => !oldPaths.has(path),
  );
  return { subjectPlans, branding, sessions, newPaths };
}

async function writeSubjectPlan(
  transaction: Transaction,
  { subject, isNew, changes }: SubjectPlan,
) {
  const oldTimeline = isNew
    ? ((await transaction.get(TIMELINES, subject.id)) ?? [])
    : await readTimeline(transaction, subject.id);
  const summariesById = new Map(oldTimeline.map((summary) => [summary.id, summary]));
  for (const { session, oldPaths } of changes) {
    transaction.put(SESSIONS, session.id, session);
    transaction.replaceFiles(oldPaths, listSessionFiles(session));
    summariesById.set(session.id, summarizeSession(session));
  }
  const timeline = sortNewestFirst([...summariesById.values()]);
  transaction.put(SUBJECTS, subject.id, subject);
  transaction.put(TIMELINES, subject.id, timeline);
  return summarizeSubject(subject, timeline);
}

async function writeNewerRecords<T extends { id: string; updatedAt: string }>(
  transaction: Transaction,
  table: Table<T>,
  records: readonly T[],
) {
  for (const record of records) {
    if (isNewer(record, await transaction.get(table, record.id)))
      transaction.put(table, record.id, record);
  }
}

/** Moves the new files out of the extracted backup, except for those that already exist. */
async function restoreFiles(
  { device, storage }: StorageServices,
  backup: OpenBackup,
  onProgress?: (progress: number) => void,
) {
  const { files, cache, pictures } = device;
  const { sessions, newPaths } = await planRestore(storage.database, backup);

  const missingPaths: string[] = [];
  await storage.database.transact(async (transaction) => {
    for (const path of newPaths) {
      // A reserved file is left from a failed restore. Any other is a quarantined session's original.
      if (transaction.isReserved(path)) await files.remove(path);
      if (!(await files.exists(path))) missingPaths.push(path);
    }
    transaction.reserveFiles(missingPaths);
  });

  const photoPathsByThumbnail = new Map(
    sessions.flatMap(({ photos }) => photos.map((photo) => [photo.thumbnailUri, photo.uri])),
  );
  for (const [index, path] of missingPaths.entries()) {
    // A photo precedes its thumbnail in the list.
    const photoPath = photoPathsByThumbnail.get(path);
    const stagedPath = `${backup.directory}/${getFileEntry(path)}`;
    const source = photoPath
      ? await pictures.transform(await files.getUri(photoPath), { maxSidePx: THUMBNAIL_SIDE_PX })
      : { uri: await cache.getUri(stagedPath) };
    await files.moveFrom(source.uri, path);
    await cache.remove(stagedPath);
    onProgress?.((index + 1) / missingPaths.length);
  }
  return { presentPaths: new Set(newPaths), restoredPaths: new Set(missingPaths) };
}

/**
 * Merges `backup` into storage in one transaction; of two versions of a record, the newer wins.
 * Consumes the extracted files. Returns the number of sessions that were added or updated.
 */
export async function restoreBackup(
  services: StorageServices,
  backup: OpenBackup,
  onProgress?: (progress: number) => void,
): Promise<number> {
  const { presentPaths, restoredPaths } = await restoreFiles(services, backup, onProgress);

  return services.storage.database.transact(async (transaction) => {
    const { subjectPlans, branding, sessions, newPaths } = await planRestore(transaction, backup);
    if (!newPaths.every((path) => presentPaths.has(path))) {
      throw new UserFacingError("Your data changed during the restore. Start it again.");
    }
    for (const photo of sessions.flatMap(({ photos }) => photos)) {
      const isKeptOriginal =
        photo.uri && presentPaths.has(photo.uri) && !restoredPaths.has(photo.uri);
      if (isKeptOriginal) photo.maskFixed = false;
    }

    const index = new Map((await readSubjectIndex(transaction)).map((entry) => [entry.id, entry]));
    for (const plan of subjectPlans)
      index.set(plan.subject.id, await writeSubjectPlan(transaction, plan));
    transaction.put(SUBJECT_INDEX, SINGLETON_ID, [...index.values()]);

    await writeNewerRecords(transaction, SURVEYS, backup.manifest.surveys);
    await writeNewerRecords(transaction, PROTOCOLS, backup.manifest.protocols);
    await writeSettings(transaction, branding);
    return sessions.length;
  });
}
