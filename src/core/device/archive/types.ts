export interface ArchiveEntry {
  readonly path: string;
  /** Uncompressed, in bytes. */
  readonly size: number;
  readonly isEncrypted: boolean;
}

export class WrongPasswordError extends Error {
  override name = "WrongPasswordError";
}

export interface ArchiveRequest {
  /** A directory in `Device.cache`. */
  readonly directory: string;
  /** Every file in `directory`, relative to it. */
  readonly entryPaths: readonly string[];
  /** A path in `Device.cache`. */
  readonly archivePath: string;
  readonly password: string;
}

/** Zip files, encrypted with AES-256. */
export interface Archiver {
  createArchive(request: ArchiveRequest): Promise<void>;
  /** Returns the URI of a temporary file, or undefined when the user cancels. */
  pickArchive(): Promise<string | undefined>;
  listEntries(uri: string): Promise<readonly ArchiveEntry[]>;
  /** Extracts into `directory` of `Device.cache`. May reject with a `WrongPasswordError`. */
  extractArchive(uri: string, directory: string, password: string): Promise<void>;
  /** The space that is left for extracting. */
  getFreeBytes(): Promise<number>;
}
