import type { FileStore } from "./types";

export interface WebFileStore extends FileStore {
  readFile(path: string): Promise<File>;
  /** The content replaces the file atomically when the stream closes. */
  openWritable(path: string): Promise<FileSystemWritableFileStream>;
}

export async function readBlob(objectUrl: string): Promise<Blob> {
  return (await fetch(objectUrl)).blob();
}

export async function discardTemporaryFile(objectUrl: string): Promise<void> {
  URL.revokeObjectURL(objectUrl);
}

function ignoreNotFound(error: DOMException): undefined {
  if (error.name !== "NotFoundError") throw error;
}

/** Resolves `fullPath` in the origin private file system to its parent directory and name. */
async function resolvePath(fullPath: string, options?: FileSystemGetDirectoryOptions) {
  const segments = fullPath.split("/");
  let directory = await navigator.storage.getDirectory();
  for (const segment of segments.slice(0, -1)) {
    directory = await directory.getDirectoryHandle(segment, options);
  }
  return { directory, name: fullPath.slice(fullPath.lastIndexOf("/") + 1) };
}

function createFileStore(rootName: string): WebFileStore {
  const objectUrlsByFullPath = new Map<string, string>();
  const getFullPath = (path: string) => `${rootName}/${path}`;

  function revokeObjectUrls(fullPath: string): void {
    for (const [cachedPath, objectUrl] of objectUrlsByFullPath) {
      if (!`${cachedPath}/`.startsWith(`${fullPath}/`)) continue;
      URL.revokeObjectURL(objectUrl);
      objectUrlsByFullPath.delete(cachedPath);
    }
  }

  async function readFile(path: string): Promise<File> {
    const { directory, name } = await resolvePath(getFullPath(path));
    return (await directory.getFileHandle(name)).getFile();
  }

  async function openWritable(path: string): Promise<FileSystemWritableFileStream> {
    revokeObjectUrls(getFullPath(path));
    const { directory, name } = await resolvePath(getFullPath(path), { create: true });
    return (await directory.getFileHandle(name, { create: true })).createWritable();
  }

  async function write(path: string, content: Uint8Array | string | Blob): Promise<void> {
    const writable = await openWritable(path);
    await writable.write(content as FileSystemWriteChunkType);
    await writable.close();
  }

  async function removeEntry(fullPath: string): Promise<void> {
    revokeObjectUrls(fullPath);
    await resolvePath(fullPath)
      .then(({ directory, name }) => directory.removeEntry(name, { recursive: true }))
      .catch(ignoreNotFound);
  }

  return {
    readFile,
    openWritable,
    write,
    async getUri(path) {
      const fullPath = getFullPath(path);
      const file = await readFile(path);
      const objectUrl = objectUrlsByFullPath.get(fullPath) ?? URL.createObjectURL(file);
      objectUrlsByFullPath.set(fullPath, objectUrl);
      return objectUrl;
    },
    exists: async (path) => (await readFile(path).catch(ignoreNotFound)) !== undefined,
    openTextWriter: openWritable,
    copyFrom: async (uri, path) => write(path, await readBlob(uri)),
    readBytes: async (path) => new Uint8Array(await (await readFile(path)).arrayBuffer()),
    readText: async (path) => (await readFile(path)).text(),
    async moveFrom(temporaryUri, path) {
      await write(path, await readBlob(temporaryUri));
      await discardTemporaryFile(temporaryUri);
    },
    remove: (path) => removeEntry(getFullPath(path)),
    clear: () => removeEntry(rootName),
  };
}

export const files = createFileStore("files");
export const cache = createFileStore("cache");
