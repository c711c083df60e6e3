import type { Point, Rect, Size } from "../model/primitives";
import type { PixelSource } from "./pixels";

export const MIN_POSE_CONFIDENCE = 0.5;

export type PairedJoint =
  | "eye"
  | "eye_outer"
  | "ear"
  | "mouth"
  | "shoulder"
  | "elbow"
  | "wrist"
  | "hip"
  | "knee"
  | "ankle"
  | "heel"
  | "toe";

/** `_L` and `_R` are the subject's own sides. */
export type JointKey = "nose" | `${PairedJoint}_${"L" | "R"}`;

/** A point of the model's skeleton. `estimateLandmarks` derives the clinical landmarks from them. */
export interface Joint extends Point {
  readonly key: JointKey;
  /** Distance behind the hips along the camera's axis, in image pixels. */
  readonly depth: number;
  /** The probability that the point lies inside the picture. */
  readonly presence: number;
  /** The probability that nothing hides the point. */
  readonly visibility: number;
}

/** A square region of a picture, turned clockwise about its centre by `rotationDeg`. */
export interface Crop {
  readonly center: Point;
  readonly sidePx: number;
  readonly rotationDeg: number;
}

/** A segmentation of `crop`: row-major logits, which are positive on the body. */
export interface BodyMask {
  readonly crop: Crop;
  /** The number of rows and of columns. */
  readonly resolution: number;
  readonly logits: Float32Array;
}

export interface PoseDetection {
  /** The main person's joints. Empty when no person is found or `confidence` is below 0.5. */
  readonly landmarks: readonly Joint[];
  readonly confidence: number;
  /** Present whenever `landmarks` is not empty. */
  readonly bodyMask?: BodyMask;
  /** Where `detectFrame` looks for each person in the next frame, the main person first. */
  readonly nextCrops?: readonly Crop[];
  /** Mask-sized boxes around the whole head of everyone found, bystanders included. */
  readonly faceRects: readonly Rect[];
  readonly personCount: number;
  readonly imageSize: Size;
}

/** The URI of an upright picture, or its decoded pixels, which the caller keeps and closes. */
export type PoseImage = string | PixelSource;

/** Once its `signal` aborts, a call rejects before the next model run. */
export interface PoseDetector {
  /** Loads the model, so that the first detection is fast. */
  prepare(): Promise<void>;
  /** Finds the main person, who is the largest and most central, and every face. */
  detect(image: PoseImage, signal?: AbortSignal): Promise<PoseDetection>;
  /** Finds only `faceRects`, with fewer model runs than `detect`. */
  detectFaces(image: PoseImage, signal?: AbortSignal): Promise<readonly Rect[]>;
  /** Follows the people of `previous` into the next video frame, with one landmark pass each. */
  detectFrame(
    frame: PixelSource,
    previous?: PoseDetection,
    signal?: AbortSignal,
  ): Promise<PoseDetection>;
}
