import type { FileStore } from "../../../core/device/files/types";
import type { StorageServices } from "../../../core/services";
import { getSessionDirectory } from "../../../core/storage/file-paths";
import { SESSIONS } from "../../../core/storage/tables";
import type { Transaction } from "../../../core/storage/transaction";
import { THUMBNAIL_SIDE_PX } from "../../sessions/domain/create-photo";
import { getFileEntry } from "./backup-format";
import type { OpenBackup } from "./open-backup";
import { listSessionPlans, type RestorePlan } from "./restore-plan";

export interface FileReservation {
  /** The planned files that the device lacks. Each photo precedes its thumbnail. */
  readonly missingPaths: string[];
  /** The journal entries, files or directories, that cover `missingPaths`. */
  readonly reservedPaths: string[];
}

export async function removeUnreferencedFiles(
  transaction: Transaction,
  files: FileStore,
  paths: readonly string[],
): Promise<void> {
  for (const path of paths) {
    if (transaction.isUnreferenced(path)) await files.remove(path);
  }
}

/** A file that exists is never reserved, since it may be an original. */
export async function reserveMissingFiles(
  transaction: Transaction,
  files: FileStore,
  plan: RestorePlan,
): Promise<FileReservation> {
  const missingPaths: string[] = [];
  const reservedPaths: string[] = [];
  const candidatePaths = [...plan.brandingPaths];
  for (const { merged, paths } of listSessionPlans(plan)) {
    if (await transaction.has(SESSIONS, merged.id)) {
      candidatePaths.push(...paths);
    } else {
      // The journal is one record, and an entry for each file would outgrow Android's 2 MB limit.
      reservedPaths.push(getSessionDirectory(merged));
      missingPaths.push(...paths);
    }
  }

  // An interrupted restore or deletion may have left files behind.
  await removeUnreferencedFiles(transaction, files, candidatePaths);
  for (const directory of reservedPaths) await files.remove(directory);

  for (const path of candidatePaths) {
    if (await files.exists(path)) continue;
    missingPaths.push(path);
    reservedPaths.push(path);
  }
  transaction.reserveFiles(reservedPaths);
  return { missingPaths, reservedPaths };
}

/** Moves `paths` out of the extracted backup, and regenerates the thumbnails among them. */
export async function restoreFiles(
  { files, cache, pictures }: StorageServices["device"],
  backup: OpenBackup,
  paths: readonly string[],
  onProgress?: (progress: number) => void,
): Promise<void> {
  const photos = backup.caseload
    .flatMap(({ sessions }) => sessions)
    .flatMap((session) => session.photos);
  const photoPathsByThumbnail = new Map(photos.map((photo) => [photo.thumbnailUri, photo.uri]));
  for (const [index, path] of paths.entries()) {
    const photoPath = photoPathsByThumbnail.get(path);
    const stagedPath = `${backup.directory}/${getFileEntry(path)}`;
    const source = photoPath
      ? await pictures.transform(await files.getUri(photoPath), { maxSidePx: THUMBNAIL_SIDE_PX })
      : { uri: await cache.getUri(stagedPath) };
    await files.moveFrom(source.uri, path);
    await cache.remove(stagedPath);
    onProgress?.((index + 1) / paths.length);
  }
}
