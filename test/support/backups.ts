import { createBackup } from "../../src/features/backup/domain/create-backup";
import { openBackup } from "../../src/features/backup/domain/open-backup";
import { restoreBackup } from "../../src/features/backup/domain/restore-backup";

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
