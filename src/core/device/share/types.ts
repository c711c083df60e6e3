export interface ExportFile {
  /** A path in `Device.cache`, whose last segment is the file name that the recipient sees. */
  readonly cachePath: string;
  readonly mimeType: string;
}

/** Both calls resolve with false when the user cancels. */
export interface Sharing {
  /** Saves to a location that the user chooses; in a browser, downloads. */
  saveFiles(files: readonly ExportFile[]): Promise<boolean>;
  /** Hands the files to another app. */
  shareFiles(files: readonly ExportFile[]): Promise<boolean>;
}
