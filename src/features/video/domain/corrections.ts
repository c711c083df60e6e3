import { findLandmark } from "../../../core/measure/landmarks";
import type { Landmark } from "../../../core/model/photo";
import type { Mode, Point, Size } from "../../../core/model/primitives";
import type { VideoAnalysis } from "../../../core/model/video-analysis";
import type { TrackedFrame } from "../../../core/model/video-track";
import { interpolateAnchors } from "../../../core/vision/tracking/interpolate-anchors";
import { trackMarkers } from "../../../core/vision/tracking/track-markers";

export interface Correction {
  readonly frameIndex: number;
  readonly key: string;
  readonly position: Point;
}

export function getFrameSize(video: Pick<VideoAnalysis, "widthPx" | "heightPx">): Size {
  return { width: video.widthPx, height: video.heightPx };
}

/** Each of `overrides` replaces the landmark with its key, or is added. */
export function mergeLandmarks(landmarks: readonly Landmark[], overrides: readonly Landmark[]) {
  return [...landmarks.filter(({ key }) => !findLandmark(overrides, key)), ...overrides];
}

export function listUserPoints({ anchors = [] }: TrackedFrame): Landmark[] {
  return anchors.filter(({ source }) => source === "manual");
}

/** Brings the landmarks of every frame into line with the anchors. */
export function deriveLandmarks(
  frames: readonly TrackedFrame[],
  mode: Mode,
  frameSize: Size,
): TrackedFrame[] {
  if (mode === "green") return trackMarkers(frames, frameSize);
  if (mode === "manual") return interpolateAnchors(frames);
  return frames.map((frame) =>
    frame.anchors ? { ...frame, landmarks: mergeLandmarks(frame.landmarks, frame.anchors) } : frame,
  );
}

/** Fixes each point where the user put it. Every other anchor stays as it is. */
export function applyCorrections(
  frames: readonly TrackedFrame[],
  video: Pick<VideoAnalysis, "mode" | "widthPx" | "heightPx">,
  corrections: readonly Correction[],
): TrackedFrame[] {
  const anchoredFrames = [...frames];
  for (const { frameIndex, key, position } of corrections) {
    const frame = anchoredFrames[frameIndex];
    if (!frame) throw new RangeError(`Frame index ${frameIndex} is out of range.`);
    const { x, y } = position;
    const anchor: Landmark = { key, x, y, source: "manual", confirmed: true };
    anchoredFrames[frameIndex] = {
      ...frame,
      anchors: mergeLandmarks(frame.anchors ?? [], [anchor]),
    };
  }
  return deriveLandmarks(anchoredFrames, video.mode, getFrameSize(video));
}
