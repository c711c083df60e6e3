export interface TextWriter {
  write(text: string): Promise<void>;
  close(): Promise<void>;
}

/**
 * A directory of the app's own files. Paths are relative and `/`-separated, because the absolute
 * location changes when an iOS app is updated. Writes create missing parent directories.
 */
export interface FileStore {
  /** Returns a URI that image, video and decoding APIs can open. */
  getUri(path: string): Promise<string>;
  exists(path: string): Promise<boolean>;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  write(path: string, content: Uint8Array | string): Promise<void>;
  /** Creates a UTF-8 file that is written in chunks, so that it need not fit in memory. */
  openTextWriter(path: string): Promise<TextWriter>;
  /** Copies the file at `uri` to `path`, which must not exist. */
  copyFrom(uri: string, path: string): Promise<void>;
  /** Moves a temporary file to `path`, which must not exist. On failure the source remains. */
  moveFrom(temporaryUri: string, path: string): Promise<void>;
  /** Removes a file or a whole directory, if it exists. */
  remove(path: string): Promise<void>;
  clear(): Promise<void>;
}
