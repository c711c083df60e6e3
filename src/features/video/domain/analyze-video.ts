import { throwIfAborted } from "../../../core/cancellation";
import type { VideoFile } from "../../../core/device/video/types";
import type { Side } from "../../../core/model/primitives";
import type { VideoAnalysis } from "../../../core/model/video-analysis";
import type { TrackedFrame, VideoTrack } from "../../../core/model/video-track";
import { UserFacingError } from "../../../core/text/user-facing-error";
import type { PoseDetector } from "../../../core/vision/pose-detector";
import { computeAngleSeries } from "./angle-series";
import { deriveLandmarks, listUserPoints, mergeLandmarks } from "./corrections";
import { ANALYZER_FACTORIES } from "./frame-analyzers";
import { type Clip, selectFrameTimes } from "./sampling";
import { type AngleChoice, listVideoLandmarks } from "./video-angles";

export type AnalysisSettings = Clip & AngleChoice & Pick<VideoAnalysis, "fps" | "mode">;

export interface AnalysisOptions {
  readonly poseDetector: PoseDetector;
  /** The frames of an earlier analysis. The points that the user placed in them are kept. */
  readonly previousFrames?: readonly TrackedFrame[];
  /** Receives a fraction from 0 to 1. */
  onProgress?(progress: number): void;
  readonly signal?: AbortSignal;
}

/** Joints flex much further than they extend, so the right view gives the larger angles. */
function inferView(frames: readonly TrackedFrame[], choice: AngleChoice): Side {
  const sumAngles = (view: Side) =>
    computeAngleSeries(frames, { ...choice, view, rollDeg: 0 })
      .flatMap(({ runs }) => runs.flat())
      .reduce((sum, { rawValue }) => sum + rawValue, 0);
  return sumAngles("left") > sumAngles("right") ? "left" : "right";
}

/** Frames in which the subject turns round would distort the angles of the side-on frames. */
function dropObliqueEstimates(frames: readonly TrackedFrame[]): readonly TrackedFrame[] {
  if (!frames.some(({ view, oblique }) => view && !oblique)) return frames;
  return frames.map(({ oblique, ...frame }) => (oblique ? { ...frame, landmarks: [] } : frame));
}

/** Streams the frames of the clip through the mode's analyser. No frame's pixels are kept. */
export async function analyzeVideo(
  file: VideoFile,
  settings: AnalysisSettings,
  { poseDetector, previousFrames = [], onProgress, signal }: AnalysisOptions,
): Promise<{ track: VideoTrack; view: Side }> {
  const { mode, startMs, endMs } = settings;
  const landmarkKeys = listVideoLandmarks(settings);
  const analyzer = ANALYZER_FACTORIES[mode]({ poseDetector, landmarkKeys, signal });
  const userPointsByTime = new Map(
    previousFrames
      .map((frame) => [frame.t, listUserPoints(frame)] as const)
      .filter(([timeMs, points]) => points.length > 0 && timeMs >= startMs && timeMs < endMs),
  );
  const timesMs = [
    ...new Set([...selectFrameTimes(file.frameTimesMs, settings), ...userPointsByTime.keys()]),
  ].sort((a, b) => a - b);

  const frames: TrackedFrame[] = [];
  const readCount = await file.readFrames(timesMs, async (decodedFrame, index) => {
    throwIfAborted(signal);
    onProgress?.(index / timesMs.length);
    const t = decodedFrame.timeMs;
    // A phone returns one frame for several times where a variable-rate video slows down.
    if (t === frames.at(-1)?.t) return;
    const frame = { t, landmarks: [], ...(await analyzer.analyzeFrame(decodedFrame)) };
    const userPoints = userPointsByTime.get(t);
    if (userPoints) frame.anchors = mergeLandmarks(frame.anchors ?? [], userPoints);
    frames.push(frame);
  });
  if (frames.length === 0) {
    throw new UserFacingError("This part of the video cannot be read. Choose another part.");
  }

  const reachesEnd = file.frameTimesMs.every((timeMs) => timeMs < endMs);
  const truncated = readCount < timesMs.length || (reachesEnd && file.isTruncated === true);
  const trackedFrames = deriveLandmarks(dropObliqueEstimates(frames), mode, file);
  return {
    track: { frames: trackedFrames, truncated },
    view: analyzer.getView() ?? inferView(trackedFrames, settings),
  };
}
