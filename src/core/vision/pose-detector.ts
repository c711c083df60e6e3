import type { Point, Rect } from "../model/primitives";

export interface PoseDetection {
  /** Empty when no person is found or `confidence` is below 0.5. */
  readonly landmarks: readonly (Point & { readonly key: string })[];
  readonly confidence: number;
  readonly faceRects: readonly Rect[];
}

export interface PoseDetector {
  /** Loads the model, so that the first `detect` call is fast. */
  prepare(): Promise<void>;
  detect(imageUri: string): Promise<PoseDetection>;
}
