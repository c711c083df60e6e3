import type { Shape } from "../../drawing/shapes";
import type { Point, Size } from "../../model/primitives";
import type { PixelBuffer, PixelSource } from "../../vision/pixels";

/** A frame's pixels as they are stored, which may be sideways. */
export interface RawPixels extends PixelBuffer {
  /** Converts a position in these pixels to the upright frame. */
  toUpright(point: Point): Point;
}

/** Valid only until its `FrameVisitor` resolves. */
export interface DecodedFrame {
  /** The frame's own timestamp, which on a phone may differ from the requested one. */
  readonly timeMs: number;
  /** The fastest way to read the whole frame. */
  readRawPixels(): Promise<RawPixels>;
  /** The upright frame. The caller must close the result. */
  openPixels(): Promise<PixelSource>;
}

/** `index` is the position of the frame's time in the request. */
export type FrameVisitor = (frame: DecodedFrame, index: number) => Promise<void>;

export interface EncodeRequest {
  /** The timestamps of the source frames to encode, ascending. */
  readonly timesMs: readonly number[];
  /** Both dimensions must be even. */
  readonly outputSize: Size;
  /** Each frame and its shapes are drawn at the top left, multiplied by this. */
  readonly scale: number;
  /** Returns what to draw over the frame at `timesMs[index]`, in that frame's pixels. */
  getShapes(index: number): readonly Shape[];
  /** A path in `Device.files`. */
  readonly outputPath: string;
  /** Receives a fraction from 0 to 1. */
  onProgress(progress: number): void;
  readonly signal: AbortSignal;
}

/** An open video. Its size is that of the upright frames, which is limited to `MAX_FRAME_SIDE_PX`. */
export interface VideoFile extends Size {
  /** The longer side of the source's frames. */
  readonly sourceSidePx: number;
  readonly durationMs: number;
  /** True when the file is known to lack frames after `durationMs`. `readFrames` can find more damage. */
  readonly isTruncated?: boolean;
  /** The timestamp of every frame, ascending. A phone derives them from the average frame rate. */
  readonly frameTimesMs: readonly number[];
  /**
   * Decodes the frames at the ascending `timesMs`, one after another. Stops at the first that
   * cannot be decoded, and returns the number of frames visited.
   */
  readFrames(timesMs: readonly number[], visitFrame: FrameVisitor): Promise<number>;
  /** Returns the URI of a temporary, unmasked JPEG, which the caller must move or discard. */
  extractStill(timeMs: number): Promise<string>;
  /** Writes an H.264 MP4 without sound or metadata. */
  encode(request: EncodeRequest): Promise<void>;
  close(): void;
}

export interface VideoCodec {
  /** Rejects with a `UserFacingError` that names the cause when the file cannot be analysed. */
  open(uri: string): Promise<VideoFile>;
}
