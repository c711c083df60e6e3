export interface Gallery {
  /** Returns the URI of a temporary file, or undefined when the user cancels. */
  pickMedia(mediaType: "photo" | "video"): Promise<string | undefined>;
}
