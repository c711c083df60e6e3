import { WrongPasswordError } from "../../../core/device/archive/types";
import type { Device } from "../../../core/device/types";
import { createId } from "../../../core/ids";
import { listSessionFiles } from "../../../core/model/session";
import { listSettingsFiles } from "../../../core/model/settings";
import { BRANDING_DIRECTORY, getSessionDirectory } from "../../../core/storage/file-paths";
import { FORMAT_VERSION } from "../../../core/storage/record-codec";
import { UserFacingError } from "../../../core/text/user-facing-error";
import {
  type BackupManifest,
  getFileEntry,
  getSubjectEntry,
  listArchivedFiles,
  MANIFEST_ENTRY,
  manifestSchema,
  normalizePassword,
  type SubjectRecords,
  subjectRecordsSchema,
} from "./backup-format";

/** A validated backup, extracted into `directory` of the cache. */
export interface OpenBackup {
  readonly directory: string;
  readonly manifest: BackupManifest;
  readonly caseload: readonly SubjectRecords[];
}

type ArchiveDevice = Pick<Device, "archiver" | "cache">;

const BYTES_PER_MEGABYTE = 1e6;

/** A JSON entry is parsed in memory. This holds about 8,000 sessions of one subject. */
const MAX_JSON_MEGABYTES = 100;

const DAMAGED_MESSAGE = "This backup is damaged or incomplete, so it cannot be restored.";

const toMegabytes = (bytes: number) => Math.ceil(bytes / BYTES_PER_MEGABYTE);

const escapesDirectory = (path: string) =>
  /^([\\/]|\w:)/.test(path) || path.split(/[\\/]/).includes("..");

/** Checks what can be checked without the password, and returns the entry paths. */
export async function inspectArchive(
  { archiver }: ArchiveDevice,
  uri: string,
): Promise<Set<string>> {
  const entries = await archiver.listEntries(uri).catch((cause: unknown) => {
    throw new UserFacingError("This file is damaged or is not a zip archive.", { cause });
  });
  if (entries.some(({ path }) => escapesDirectory(path))) {
    throw new UserFacingError(
      "This archive has paths outside its own folder, so it is not safe to open.",
    );
  }
  const manifestEntry = entries.find(({ path }) => path === MANIFEST_ENTRY);
  if (!manifestEntry) throw new UserFacingError("This zip file is not an Aplomb backup.");
  // The authentication code of the encryption is what detects a damaged entry.
  if (!manifestEntry.isEncrypted) {
    throw new UserFacingError(
      "This zip file has no password. Choose the backup as Aplomb made it.",
    );
  }
  if (
    entries.some(
      ({ path, size }) => path.endsWith(".json") && toMegabytes(size) > MAX_JSON_MEGABYTES,
    )
  ) {
    throw new UserFacingError(
      `This backup is too large: one of its records is over the limit of ${MAX_JSON_MEGABYTES} MB.`,
    );
  }
  const totalBytes = entries.reduce((sum, { size }) => sum + size, 0);
  const freeBytes = await archiver.getFreeBytes();
  if (totalBytes > freeBytes) {
    throw new UserFacingError(
      `This backup is too large: it needs ${toMegabytes(totalBytes)} MB, and this device has ${toMegabytes(freeBytes)} MB free.`,
    );
  }
  return new Set(entries.map(({ path }) => path));
}

/** True when each record belongs to its subject, and each of its files is present in its directory. */
function isConsistent({ manifest, caseload }: OpenBackup, entryPaths: Set<string>): boolean {
  const arePresent = (paths: string[]) => paths.every((path) => entryPaths.has(getFileEntry(path)));
  const areInside = (paths: string[], directory: string) =>
    paths.every((path) => path.startsWith(`${directory}/`));
  const brandingPaths = listSettingsFiles(manifest.branding);
  return (
    arePresent(brandingPaths) &&
    areInside(brandingPaths, BRANDING_DIRECTORY) &&
    caseload.every(({ subject, sessions }) =>
      sessions.every(
        (session) =>
          session.subjectId === subject.id &&
          arePresent(listArchivedFiles(session)) &&
          areInside(listSessionFiles(session), getSessionDirectory(session)),
      ),
    )
  );
}

async function readExtractedBackup(
  { cache }: ArchiveDevice,
  directory: string,
): Promise<OpenBackup> {
  const readJson = async (entryPath: string): Promise<unknown> =>
    JSON.parse(await cache.readText(`${directory}/${entryPath}`));

  const manifestJson = await readJson(MANIFEST_ENTRY);
  if (manifestSchema.pick({ format: true }).parse(manifestJson).format > FORMAT_VERSION) {
    throw new UserFacingError(
      "This backup comes from a newer version of Aplomb. Update the app first.",
    );
  }
  const manifest = manifestSchema.parse(manifestJson);
  const caseload: SubjectRecords[] = [];
  for (const subjectId of manifest.subjectIds) {
    caseload.push(subjectRecordsSchema.parse(await readJson(getSubjectEntry(subjectId))));
  }
  return { directory, manifest, caseload };
}

/** Extracts and validates a backup without changing stored data. Rejects with a `UserFacingError`. */
export async function openBackup(
  device: ArchiveDevice,
  uri: string,
  password: string,
): Promise<OpenBackup> {
  const entryPaths = await inspectArchive(device, uri);
  const directory = `restore/${createId()}`;
  try {
    await device.archiver.extractArchive(uri, directory, normalizePassword(password));
    const backup = await readExtractedBackup(device, directory);
    if (!isConsistent(backup, entryPaths)) throw new UserFacingError(DAMAGED_MESSAGE);
    return backup;
  } catch (cause) {
    await device.cache.remove(directory);
    if (cause instanceof UserFacingError) throw cause;
    const message =
      cause instanceof WrongPasswordError ? "That password is wrong." : DAMAGED_MESSAGE;
    throw new UserFacingError(message, { cause });
  }
}
