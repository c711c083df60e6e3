import moment from "moment";
import { renderMaskedPicture } from "../../../core/device/pictures/masked-picture";
import { createExportPath } from "../../../core/device/share/export-path";
import type { ExportFile } from "../../../core/device/share/types";
import { createId } from "../../../core/ids";
import type { Photo } from "../../../core/model/photo";
import type { Session } from "../../../core/model/session";
import { listSettingsFiles } from "../../../core/model/settings";
import { listVideoFiles } from "../../../core/model/video-analysis";
import type { AppServices } from "../../../core/services";
import { FORMAT_VERSION } from "../../../core/storage/record-codec";
import { getTimestamp } from "../../../core/text/dates";
import { ensureFacesDetected } from "../../placement/store/face-detection";
import { MAX_PHOTO_SIDE_PX } from "../../sessions/domain/create-photo";
import { readCaseload, removePicture, toArchivableSession } from "./backup-contents";
import {
  type BackupManifest,
  getFileEntry,
  getSubjectEntry,
  MANIFEST_ENTRY,
  normalizePassword,
} from "./backup-format";

/** Collects the entries of an archive in a cache directory. */
class BackupStaging {
  readonly directory = `backup/${createId()}`;
  readonly entryPaths: string[] = [];

  constructor(private readonly services: AppServices) {}

  addEntry(entryPath: string, content: Uint8Array | string): Promise<void> {
    this.entryPaths.push(entryPath);
    return this.services.device.cache.write(`${this.directory}/${entryPath}`, content);
  }

  async addStoredFiles(filePaths: readonly string[]): Promise<void> {
    const { cache, files } = this.services.device;
    for (const filePath of filePaths) {
      this.entryPaths.push(getFileEntry(filePath));
      await cache.copyFrom(
        await files.getUri(filePath),
        `${this.directory}/${getFileEntry(filePath)}`,
      );
    }
  }

  /** Adds the files of `storedSession` and returns the record that describes them. */
  async addSession(storedSession: Session): Promise<Session> {
    const session = toArchivableSession(storedSession);
    const photos: Photo[] = [];
    for (const photo of session.photos) photos.push(await this.addPhoto(session.id, photo));
    await this.addStoredFiles(session.videos.flatMap(listVideoFiles));
    return { ...session, photos };
  }

  private async addPhoto(sessionId: string, storedPhoto: Photo): Promise<Photo> {
    const { device } = this.services;
    const path = storedPhoto.uri;
    if (!path || !(await device.files.exists(path))) return removePicture(storedPhoto);
    const photo = await ensureFacesDetected(this.services, sessionId, storedPhoto);
    const { bytes } = await renderMaskedPicture(device, photo, MAX_PHOTO_SIDE_PX);
    await this.addEntry(getFileEntry(path), bytes);
    return { ...photo, maskFixed: true };
  }
}

/** Writes an encrypted backup into the cache. `onProgress` receives a fraction from 0 to 1. */
export async function createBackup(
  services: AppServices,
  password: string,
  onProgress?: (progress: number) => void,
): Promise<ExportFile> {
  const { device, storage } = services;
  const caseload = await readCaseload(storage);
  const settings = await storage.settings.get();
  const { logoUri, bannerUri, contactText } = settings;
  const manifest: BackupManifest = {
    format: FORMAT_VERSION,
    createdAt: getTimestamp(),
    subjectIds: caseload.map(({ subject }) => subject.id),
    surveys: await storage.surveys.list(),
    protocols: await storage.protocols.list(),
    branding: { logoUri, bannerUri, contactText },
  };

  const staging = new BackupStaging(services);
  // The last step is the encryption.
  const stepCount = caseload.flatMap(({ sessions }) => sessions).length + 1;
  let finishedStepCount = 0;
  try {
    await staging.addEntry(MANIFEST_ENTRY, JSON.stringify(manifest));
    await staging.addStoredFiles(listSettingsFiles(settings));
    for (const { subject, sessions: storedSessions } of caseload) {
      const sessions: Session[] = [];
      for (const session of storedSessions) {
        sessions.push(await staging.addSession(session));
        onProgress?.(++finishedStepCount / stepCount);
      }
      await staging.addEntry(getSubjectEntry(subject.id), JSON.stringify({ subject, sessions }));
    }

    const archivePath = createExportPath(`Aplomb backup ${moment().format("YYYY-MM-DD")}`, "zip");
    const { directory, entryPaths } = staging;
    await device.archiver.createArchive({
      directory,
      entryPaths,
      archivePath,
      password: normalizePassword(password),
    });
    return { cachePath: archivePath, mimeType: "application/zip" };
  } finally {
    await device.cache.remove(staging.directory);
  }
}
