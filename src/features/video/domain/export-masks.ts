import type { VideoFile } from "../../../core/device/video/types";
import type { Rect } from "../../../core/model/primitives";
import type { VideoAnalysis } from "../../../core/model/video-analysis";
import type { TrackedFrame } from "../../../core/model/video-track";
import type { PoseDetector } from "../../../core/vision/pose-detector";
import { decideVideoMasks } from "../../../core/vision/tracking/video-masks";
import { withPixels } from "./frame-analyzers";

export interface ExportSource {
  readonly video: VideoAnalysis;
  readonly file: VideoFile;
  readonly frames: readonly TrackedFrame[];
  readonly poseDetector: PoseDetector;
}

interface MaskOptions {
  /** The frames that will be exported. Defaults to all. */
  readonly frameIndexes?: readonly number[];
  onProgress?(progress: number): void;
  readonly signal?: AbortSignal;
}

/** Detects the faces of the exported frames, and returns the masks of every frame by index. */
export async function findExportMasks(
  { video, file, frames, poseDetector }: ExportSource,
  { frameIndexes, onProgress, signal }: MaskOptions,
): Promise<Rect[][]> {
  if (!video.maskEnabled) return frames.map(() => []);

  const timesMs = frames
    .filter(({ faceRects }, index) => !faceRects && (frameIndexes?.includes(index) ?? true))
    .map(({ t }) => t);
  const faceRectsByTime = new Map<number | undefined, Rect[]>();
  await file.readFrames(timesMs, async (frame, index) => {
    const faceRects = await withPixels(frame, (pixels) => poseDetector.detectFaces(pixels, signal));
    faceRectsByTime.set(timesMs[index], [...faceRects]);
    onProgress?.(index / timesMs.length);
  });
  return decideVideoMasks(
    frames.map((frame) => ({
      ...frame,
      faceRects: frame.faceRects ?? faceRectsByTime.get(frame.t),
    })),
    file,
  );
}
