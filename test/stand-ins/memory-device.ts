import { createLocks } from "../../src/core/device/locks/locks.native";

export function createMemoryKeyValueStore(entries = new Map()) {
  return {
    entries,
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, entries.get(key) ?? null])),
    getAllKeys: async () => [...entries.keys()],
    async setMany(texts) {
      for (const [key, text] of Object.entries(texts)) entries.set(key, text);
    },
    async removeMany(keys) {
      for (const key of keys) entries.delete(key);
    },
  };
}

/** `entries` maps each path to its bytes. `temporaryFiles` maps each temporary URI to its bytes. */
function createMemoryFileStore(entries = new Map(), temporaryFiles = new Map()) {
  async function readBytes(path) {
    if (!entries.has(path)) throw new Error(`File not found: ${path}`);
    return entries.get(path);
  }
  return {
    entries,
    readBytes,
    readText: async (path) => Buffer.from(await readBytes(path)).toString(),
    exists: async (path) => entries.has(path),
    async getUri(path) {
      temporaryFiles.set(`memory://${path}`, await readBytes(path));
      return `memory://${path}`;
    },
    async openTextWriter(path) {
      entries.set(path, Buffer.alloc(0));
      return {
        write: async (text) =>
          void entries.set(path, Buffer.concat([entries.get(path), Buffer.from(text)])),
        close: async () => {},
      };
    },
    copyFrom: async (uri, path) => void entries.set(path, temporaryFiles.get(uri)),
    write: async (path, content) => void entries.set(path, Buffer.from(content)),
    async moveFrom(temporaryUri, path) {
      entries.set(path, temporaryFiles.get(temporaryUri));
      temporaryFiles.delete(temporaryUri);
    },
    async remove(path) {
      for (const filePath of entries.keys()) {
        if (`${filePath}/`.startsWith(`${path}/`)) entries.delete(filePath);
      }
    },
    clear: async () => entries.clear(),
  };
}

/** The storage half of a `Device`, held in memory. */
export function createMemoryDevice() {
  const temporaryFiles = new Map();
  return {
    temporaryFiles,
    keyValueStore: createMemoryKeyValueStore(),
    locks: createLocks(),
    files: createMemoryFileStore(new Map(), temporaryFiles),
    cache: createMemoryFileStore(new Map(), temporaryFiles),
    discardTemporaryFile: async (uri) => void temporaryFiles.delete(uri),
  };
}
