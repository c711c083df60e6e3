import { cache, readBlob } from "../files/files.web";
import { pickFile } from "../files/pick-file.web";
import { type Archiver, WrongPasswordError } from "./types";

// This build loads its worker and WebAssembly as files, which the content security policy allows.
const loadZipLibrary = () => import("@zip.js/zip.js/lib/zip-core-external.js");

async function readEntries(uri: string) {
  const { BlobReader, ZipReader } = await loadZipLibrary();
  // The caller checks the paths, in the same way on every platform.
  return new ZipReader(new BlobReader(await readBlob(uri))).getEntries({
    filenameValidation: "tolerant",
  });
}

export const archiver: Archiver = {
  async createArchive({ directory, entryPaths, archivePath, password }) {
    const { BlobReader, ZipWriter } = await loadZipLibrary();
    // Strength 3 is AES-256. JPEG and MP4 files do not compress further.
    const options = { password, encryptionStrength: 3, level: 0 } as const;
    const writer = new ZipWriter(await cache.openWritable(archivePath), options);
    for (const path of entryPaths) {
      await writer.add(path, new BlobReader(await cache.readFile(`${directory}/${path}`)));
    }
    await writer.close();
  },

  async pickArchive() {
    const file = await pickFile(".zip,application/zip");
    return file && URL.createObjectURL(file);
  },

  listEntries: async (uri) =>
    (await readEntries(uri)).map((entry) => ({
      path: entry.filename,
      size: entry.uncompressedSize,
      isEncrypted: entry.encrypted,
    })),

  async extractArchive(uri, directory, password) {
    const { BlobWriter, ERR_INVALID_PASSWORD } = await loadZipLibrary();
    const entries = (await readEntries(uri)).filter((entry) => !entry.directory);
    for (const [index, entry] of entries.entries()) {
      const blob = await entry.getData(new BlobWriter(), { password }).catch((error: Error) => {
        // Once one entry has opened, a password failure means that the archive is damaged.
        throw index === 0 && error.message === ERR_INVALID_PASSWORD
          ? new WrongPasswordError()
          : error;
      });
      await blob.stream().pipeTo(await cache.openWritable(`${directory}/${entry.filename}`));
    }
  },

  async getFreeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
