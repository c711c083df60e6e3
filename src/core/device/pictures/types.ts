import type { Rect, Size } from "../../model/primitives";
import type { PixelSource } from "../../vision/pixels";

export interface TransformOptions {
  /** The longer side of the result is at most this. Pictures are never enlarged. */
  readonly maxSidePx: number;
  /** In whole pixels of the upright source. Applied first. */
  readonly crop?: Rect;
  readonly flipHorizontally?: boolean;
  /** Defaults to JPEG. PNG keeps transparency. */
  readonly format?: "jpeg" | "png";
}

/** A temporary file, which the caller must move into a `FileStore` or discard. */
export interface TemporaryPicture extends Size {
  readonly uri: string;
}

export interface JpegPicture extends Size {
  readonly bytes: Uint8Array;
}

export interface Pictures {
  /** Reads up to `byteCount` bytes from the start of the file. */
  readHeader(uri: string, byteCount: number): Promise<Uint8Array>;
  /** Re-encodes a picture upright and without metadata. */
  transform(uri: string, options: TransformOptions): Promise<TemporaryPicture>;
  /** Re-encodes an upright picture with opaque `masks`, given in its pixels, painted in. */
  paintMasks(uri: string, masks: readonly Rect[], maxSidePx: number): Promise<JpegPicture>;
  /** Decodes an upright picture. The caller must close the result. */
  openPixels(uri: string): Promise<PixelSource>;
}
