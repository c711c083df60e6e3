import moment from "moment";
import { mapPictures } from "../../../core/device/pictures/map-pictures";
import { renderMaskedPicture } from "../../../core/device/pictures/masked-picture";
import { createExportPath } from "../../../core/device/share/export-path";
import type { ExportFile } from "../../../core/device/share/types";
import { createId } from "../../../core/ids";
import type { Photo } from "../../../core/model/photo";
import type { Session } from "../../../core/model/session";
import type { Subject } from "../../../core/model/subject";
import type { VideoAnalysis } from "../../../core/model/video-analysis";
import type { AppServices } from "../../../core/services";
import { FORMAT_VERSION } from "../../../core/storage/record-codec";
import type { Storage } from "../../../core/storage/storage";
import { formatDate, getTimestamp } from "../../../core/text/dates";
import { UserFacingError } from "../../../core/text/user-facing-error";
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

async function maskPhoto(services: AppServices, sessionId: string, storedPhoto: Photo) {
  const photo = await ensureFacesDetected(services, sessionId, storedPhoto);
  const { bytes } = await renderMaskedPicture(services.device, photo, MAX_PHOTO_SIDE_PX);
  return { bytes, faceRects: photo.faceRects };
}

/** Collects the entries of an archive in a cache directory. */
class BackupStaging {
  readonly directory = `backup/${createId()}`;
  readonly entryPaths: string[] = [];

  constructor(private readonly services: AppServices) {}

  addEntry(entryPath: string, content: Uint8Array | string): Promise<void> {
    this.entryPaths.push(entryPath);
    return this.services.device.cache.write(`${this.directory}/${entryPath}`, content);
  }

  /** Returns `filePath`, or undefined when its file is missing, which must not block the backup. */
  async addStoredFile(filePath: string | undefined): Promise<string | undefined> {
    const { cache, files } = this.services.device;
    if (!filePath || !(await files.exists(filePath))) return undefined;
    const entryPath = getFileEntry(filePath);
    this.entryPaths.push(entryPath);
    await cache.copyFrom(await files.getUri(filePath), `${this.directory}/${entryPath}`);
    return filePath;
  }

  /** Adds the files of `storedSession` and returns the record that describes them. */
  async addSession(subject: Subject, storedSession: Session): Promise<Session> {
    const session = toArchivableSession(storedSession);
    const photos = await mapPictures(session.photos, (photo) =>
      this.addPhoto(subject, session, photo),
    );
    const videos: VideoAnalysis[] = [];
    for (const video of session.videos) {
      const framesUri = await this.addStoredFile(video.framesUri);
      const resultUri = await this.addStoredFile(video.resultUri);
      videos.push({ ...video, framesUri, resultUri });
    }
    return { ...session, photos, videos };
  }

  private async addPhoto(subject: Subject, session: Session, photo: Photo): Promise<Photo> {
    const { device } = this.services;
    if (!photo.uri || !(await device.files.exists(photo.uri))) return removePicture(photo);
    const { bytes, faceRects } = await maskPhoto(this.services, session.id, photo).catch(
      (cause: unknown) => {
        throw new UserFacingError(
          `A photo of ${subject.name} from ${formatDate(session.date)} could not be masked. Try again, or retake or delete it.`,
          { cause },
        );
      },
    );
    await this.addEntry(getFileEntry(photo.uri), bytes);
    return { ...photo, faceRects, maskFixed: true };
  }
}

async function stageBackup(
  storage: Storage,
  staging: BackupStaging,
  onProgress?: (progress: number) => void,
): Promise<void> {
  const caseload = await readCaseload(storage);
  const { logoUri, bannerUri, contactText } = await storage.settings.get();
  const manifest: BackupManifest = {
    format: FORMAT_VERSION,
    createdAt: getTimestamp(),
    subjectIds: caseload.map(({ subject }) => subject.id),
    surveys: await storage.surveys.list(),
    protocols: await storage.protocols.list(),
    branding: {
      logoUri: await staging.addStoredFile(logoUri),
      bannerUri: await staging.addStoredFile(bannerUri),
      contactText,
    },
  };
  await staging.addEntry(MANIFEST_ENTRY, JSON.stringify(manifest));

  // The last step is the encryption.
  const stepCount = caseload.flatMap(({ sessions }) => sessions).length + 1;
  let finishedStepCount = 0;
  for (const { subject, sessions: storedSessions } of caseload) {
    const sessions: Session[] = [];
    for (const session of storedSessions) {
      sessions.push(await staging.addSession(subject, session));
      onProgress?.(++finishedStepCount / stepCount);
    }
    await staging.addEntry(getSubjectEntry(subject.id), JSON.stringify({ subject, sessions }));
  }
}

/** Writes an encrypted backup into the cache. `onProgress` receives a fraction from 0 to 1. */
export async function createBackup(
  services: AppServices,
  password: string,
  onProgress?: (progress: number) => void,
): Promise<ExportFile> {
  const { archiver, cache } = services.device;
  const staging = new BackupStaging(services);
  const { directory, entryPaths } = staging;
  const archivePath = createExportPath(`Aplomb backup ${moment().format("YYYY-MM-DD")}`, "zip");
  try {
    await stageBackup(services.storage, staging, onProgress);
    // A deletion empties the cache, and a phone would zip the remaining entries without an error.
    if (!(await cache.exists(`${directory}/${entryPaths[0]}`))) {
      throw new UserFacingError("Your data changed during the backup. Start it again.");
    }
    await archiver.createArchive({
      directory,
      entryPaths,
      archivePath,
      password: normalizePassword(password),
    });
    return { cachePath: archivePath, mimeType: "application/zip" };
  } catch (error) {
    await cache.remove(archivePath);
    throw error;
  } finally {
    await cache.remove(directory);
  }
}
