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
    exists: (path) => fs.exists(getAbsolutePath(path)),
    readBytes: async (path) => toByteArray(await fs.readFile(getAbsolutePath(path), "base64")),
    readText: (path) => fs.readFile(getAbsolutePath(path), "utf8"),
    async write(path, content) {
      const absolutePath = await prepareWrite(path);
      if (typeof content === "string") await fs.writeFile(absolutePath, content, "utf8");
      else await fs.writeFile(absolutePath, fromByteArray(content), "base64");
    },
    async openTextWriter(path) {
      const absolutePath = await prepareWrite(path);
      await fs.writeFile(absolutePath, "", "utf8");
      return { write: (text) => fs.appendFile(absolutePath, text, "utf8"), close: async () => {} };
    },
    copyFrom: async (uri, path) => fs.copyFile(toAbsolutePath(uri), await prepareWrite(path)),
    moveFrom: async (uri, path) => fs.moveFile(toAbsolutePath(uri), await prepareWrite(path)),
    remove: (path) => removeIfPresent(getAbsolutePath(path)),
    clear: () => removeIfPresent(rootDirectory),
  };
}

export const files = createFileStore(`${fs.DocumentDirectoryPath}/aplomb`);

/** expo-asset's copies of the fonts and models, whose paths it keeps until the app exits. */
const ASSET_COPY_PREFIX = "ExponentAsset-";

/** Includes what the pickers, the camera and the PDF printer leave in the system's directories. */
async function clearTemporaryDirectories(): Promise<void> {
  for (const directory of new Set([fs.CachesDirectoryPath, fs.TemporaryDirectoryPath])) {
    const entries = (await fs.readDir(directory)).filter(
      ({ name }) => !name.startsWith(ASSET_COPY_PREFIX),
    );
    // iOS keeps entries of its own there that an app may not delete.
    await Promise.allSettled(entries.map((entry) => fs.unlink(entry.path)));
  }
}

export const cache: NativeFileStore = {
  ...createFileStore(`${fs.CachesDirectoryPath}/aplomb`),
  clear: clearTemporaryDirectories,
};

export function discardTemporaryFile(uri: string): Promise<void> {
  return removeIfPresent(toAbsolutePath(uri));
}
