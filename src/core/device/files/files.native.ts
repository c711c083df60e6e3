import * as fs from "@dr.pogodin/react-native-fs";
import { fromByteArray, toByteArray } from "base64-js";
import type { FileStore } from "./types";

export interface NativeFileStore extends FileStore {
  getAbsolutePath(path: string): string;
  /** Creates the parent directory of `path` and returns the absolute path. */
  prepareWrite(path: string): Promise<string>;
}

/** react-native-fs strips `file://` but does not percent-decode. */
export function toAbsolutePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ""));
}

export function toFileUri(absolutePath: string): string {
  return `file://${absolutePath.split("/").map(encodeURIComponent).join("/")}`;
}

async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) await fs.unlink(absolutePath);
}

function createFileStore(rootDirectory: string): NativeFileStore {
  const getAbsolutePath = (path: string) => `${rootDirectory}/${path}`;

  async function prepareWrite(path: string): Promise<string> {
    const absolutePath = getAbsolutePath(path);
    // The flag on the root keeps everything below it out of iCloud backups.
    await fs.mkdir(rootDirectory, { NSURLIsExcludedFromBackupKey: true });
    await fs.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf("/")));
    return absolutePath;
  }

  return {
    getAbsolutePath,
    prepareWrite,
    getUri: async (path) => toFileUri(getAbsolutePath(path)),
    readBytes: async (path) => toByteArray(await fs.readFile(getAbsolutePath(path), "base64")),
    readText: (path) => fs.readFile(getAbsolutePath(path), "utf8"),
    async write(path, content) {
      const absolutePath = await prepareWrite(path);
      if (typeof content === "string") await fs.writeFile(absolutePath, content, "utf8");
      else await fs.writeFile(absolutePath, fromByteArray(content), "base64");
    },
    moveFrom: async (uri, path) => fs.moveFile(toAbsolutePath(uri), await prepareWrite(path)),
    remove: (path) => removeIfPresent(getAbsolutePath(path)),
    clear: () => removeIfPresent(rootDirectory),
  };
}

export const files = createFileStore(`${fs.DocumentDirectoryPath}/aplomb`);
export const cache = createFileStore(`${fs.CachesDirectoryPath}/aplomb`);

export function discardTemporaryFile(uri: string): Promise<void> {
  return removeIfPresent(toAbsolutePath(uri));
}
