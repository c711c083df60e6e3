/**
 * A directory of the app's own files. Paths are relative and `/`-separated, because the absolute
 * location changes when an iOS app is updated. Writes create missing parent directories.
 */
export interface FileStore {
  /** Returns a URI that image, video and decoding APIs can open. */
  getUri(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  write(path: string, content: Uint8Array | string): Promise<void>;
  /** Moves a temporary file to `path`, which must not exist. On failure the source remains. */
  moveFrom(temporaryUri: string, path: string): Promise<void>;
  /** Removes a file or a whole directory, if it exists. */
  remove(path: string): Promise<void>;
  clear(): Promise<void>;
}
