import { produce } from "immer";
import { BRANDING_DIRECTORY, getSessionDirectory } from "../../src/core/storage/file-paths";
import { createBackup } from "../../src/features/backup/domain/create-backup";
import { openBackup } from "../../src/features/backup/domain/open-backup";
import { restoreBackup } from "../../src/features/backup/domain/restore-backup";
import { createVideoAnalysis } from "../../src/features/video/domain/create-video";
import { buildSession } from "./builders";

const PASSWORD = "correct horse";

/** Returns the stand-in archive of a backup of `services`. */
export async function createArchive(services) {
  const { cachePath } = await createBackup(services, PASSWORD);
  return JSON.parse(await services.device.cache.readText(cachePath));
}

export async function restoreArchive(services, archive, password = PASSWORD) {
  services.device.temporaryFiles.set("memory://archive", JSON.stringify(archive));
  return restoreBackup(services, await openBackup(services.device, "memory://archive", password));
}

export async function editStoredSession({ storage }, sessionId, recipe) {
  const stored = await storage.sessions.get(sessionId);
  return storage.sessions.save(
    produce(stored, (draft) => void recipe(draft)),
    stored,
  );
}

async function storeTextFile({ storage, device }, directory, extension, text) {
  const path = await storage.database.reserveFile(directory, extension);
  await device.files.write(path, text);
  return path;
}

/** Returns the path of the logo. */
export async function storeLogo(services) {
  const logoUri = await storeTextFile(services, BRANDING_DIRECTORY, "png", "logo");
  await services.storage.settings.update({ logoUri });
  return logoUri;
}

/** Stores a finished video analysis. Each of its files holds the name of its role as text. */
export async function storeVideoSession(services, subjectId, videoOverrides = {}) {
  const session = buildSession("video", { subjectId, status: "complete" });
  const storeFile = (extension, text) =>
    storeTextFile(services, getSessionDirectory(session), extension, text);
  const clip = { width: 720, height: 1280, durationMs: 1000 };
  session.videos.push({
    ...createVideoAnalysis(session.steps[0].id, clip, "green"),
    status: "complete",
    uri: await storeFile("mp4", "source"),
    thumbnailUri: await storeFile("jpg", "thumbnail"),
    framesUri: await storeFile("json", "frames"),
    resultUri: await storeFile("mp4", "result"),
    resultMasked: true,
    ...videoOverrides,
  });
  return services.storage.sessions.save(session);
}
