/** The exports of a `<mode>.batch.ts` file, which runs in Chromium. */
export interface BatchModule {
  acceptsFile(fileName: string): boolean;
  /** Resolves with the content of the output file. A rejection is written as `{ error }`. */
  processFile(uri: string, fileName: string): Promise<object>;
}
