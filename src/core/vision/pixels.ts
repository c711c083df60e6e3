import type { Rect, Size } from "../model/primitives";

/** Row-major RGBA pixels, four bytes each. */
export interface PixelBuffer extends Size {
  readonly data: Uint8Array | Uint8ClampedArray;
}

/** `smooth`, the default, averages pixels; `nearest` keeps their colours unblended. */
export type Sampling = "smooth" | "nearest";

/** A decoded picture that stays outside the JavaScript heap and is read region by region. */
export interface PixelSource extends Size {
  /** Reads `region`, resampled to `outputSize` if given. Pixels outside the picture are zero. */
  read(region: Rect, outputSize?: Size, sampling?: Sampling): PixelBuffer;
  close(): void;
}
