import type { Drawing } from "../../../core/drawing/drawing";

export const JPEG_WIDTH_PX = 1600;

/** The width on screen of a drawing while it is captured. */
export const CAPTURE_THUMBNAIL_WIDTH = 48;

/** Asks a mounted `DrawingCapture` to encode `drawing` as a JPEG. */
export interface CaptureRequest {
  readonly id: string;
  readonly drawing: Drawing;
  resolve(jpegBytes: Uint8Array): void;
  reject(error: unknown): void;
}
