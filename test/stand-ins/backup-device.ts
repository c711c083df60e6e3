import { WrongPasswordError } from "../../src/core/device/archive/types";
import { createMemoryDevice } from "./memory-device";

export const MASKED_CONTENT = "masked picture";

/** An in-memory device whose archives are JSON: `{ password, entries: { [path]: text } }`. */
export function createBackupDevice() {
  const device = createMemoryDevice();
  const { cache, temporaryFiles } = device;
  const readArchive = (uri) => JSON.parse(temporaryFiles.get(uri));
  return {
    ...device,
    pictures: {
      paintMasks: async () => ({ bytes: Buffer.from(MASKED_CONTENT) }),
      async transform() {
        temporaryFiles.set("memory://thumbnail", Buffer.from("thumbnail"));
        return { uri: "memory://thumbnail" };
      },
    },
    archiver: {
      async createArchive({ directory, entryPaths, archivePath, password }) {
        const entries = {};
        for (const path of entryPaths) entries[path] = await cache.readText(`${directory}/${path}`);
        await cache.write(archivePath, JSON.stringify({ password, entries }));
      },
      listEntries: async (uri) =>
        Object.entries(readArchive(uri).entries).map(([path, text]) => ({
          path,
          size: text.length,
          isEncrypted: readArchive(uri).password !== undefined,
        })),
      async extractArchive(uri, directory, password) {
        const archive = readArchive(uri);
        if (archive.password !== password) throw new WrongPasswordError();
        for (const [path, text] of Object.entries(archive.entries)) {
          await cache.write(`${directory}/${path}`, text);
        }
      },
      getFreeBytes: async () => 1e6,
    },
  };
}
