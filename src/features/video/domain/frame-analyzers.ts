import type { DecodedFrame } from "../../../core/device/video/types";
import { isSideView } from "../../../core/measure/body-frame";
import { findNearest, roundTo } from "../../../core/measure/geometry";
import type { Mode, PhotoView, Point, Side } from "../../../core/model/primitives";
import type { Spot, TrackedFrame } from "../../../core/model/video-track";
import { detectView, getYawDeg } from "../../../core/vision/estimation/detect-view";
import { createSkeleton } from "../../../core/vision/estimation/skeleton";
import { estimateLandmarks } from "../../../core/vision/estimation/estimate-landmarks";
import type { PixelSource } from "../../../core/vision/pixels";
import type { PoseDetection, PoseDetector } from "../../../core/vision/pose-detector";
import { SpotFinder } from "../../../core/vision/tracking/find-spots";
import { labelSpots } from "../../../core/vision/tracking/label-spots";

export interface AnalyzerOptions {
  readonly poseDetector: PoseDetector;
  readonly landmarkKeys: readonly string[];
  readonly signal?: AbortSignal;
}

/** Takes the frames of one video, in time order. */
interface FrameAnalyzer {
  analyzeFrame(frame: DecodedFrame): Promise<Partial<TrackedFrame>>;
  /** The side of the body that faces the camera, once a frame has shown it. */
  getView(): Side | undefined;
}

/** The pose model is slow, so a frame in which it fails is followed by a pause. */
const RETRY_INTERVAL_MS = 1000;

/** A marker that moves less than this between frames stays sharp. */
const MIN_BLUR_PX = 10;

/** Further than this from side-on, it is unclear which way the subject faces. */
const MAX_OBLIQUE_DEG = 75;

function roundPoint<T extends Point>(point: T): T {
  return { ...point, x: roundTo(point.x, 2), y: roundTo(point.y, 2) };
}

function toSide(view: PhotoView | undefined): Side | undefined {
  return view && isSideView(view) ? view : undefined;
}

export async function withPixels<T>(
  frame: DecodedFrame,
  read: (pixels: PixelSource) => Promise<T>,
) {
  const pixels = await frame.openPixels();
  return read(pixels).finally(() => pixels.close());
}

/** Finds the spots of every frame, and labels them until each marker has an anchor. */
function createGreenAnalyzer({
  poseDetector,
  landmarkKeys,
  signal,
}: AnalyzerOptions): FrameAnalyzer {
  const spotFinder = new SpotFinder(landmarkKeys.length);
  const unlabelledKeys = new Set(landmarkKeys);
  let lastAttempt = { timeMs: -Infinity, spotCount: 0 };
  let previousSpots: readonly Spot[] | undefined;
  let view: Side | undefined;

  function isLabellingDue(timeMs: number, spotCount: number): boolean {
    const labelledCount = landmarkKeys.length - unlabelledKeys.size;
    if (unlabelledKeys.size === 0 || spotCount <= labelledCount) return false;
    return spotCount > lastAttempt.spotCount || timeMs - lastAttempt.timeMs >= RETRY_INTERVAL_MS;
  }

  return {
    getView: () => view,
    async analyzeFrame(frame) {
      const rawPixels = await frame.readRawPixels();
      const spots = spotFinder.findSpots(rawPixels).map((spot) => ({
        ...roundPoint(rawPixels.toUpright({ x: spot.x, y: spot.y })),
        mass: Math.round(spot.mass),
        faint: spot.faint,
      }));
      // A faint spot can be a blurred marker only if it moves.
      const markerSpots = spots.filter(
        (spot) => !spot.faint || (previousSpots && !findNearest(previousSpots, spot, MIN_BLUR_PX)),
      );
      previousSpots = spots;
      if (!isLabellingDue(frame.timeMs, markerSpots.length)) return { spots };

      lastAttempt = { timeMs: frame.timeMs, spotCount: markerSpots.length };
      const detection = await withPixels(frame, (pixels) => poseDetector.detect(pixels, signal));
      view ??= toSide(detectView(detection));
      const pose = view && { view, estimates: estimateLandmarks(detection, { view }) };
      const anchors = labelSpots(markerSpots, landmarkKeys, pose).filter(({ key }) =>
        unlabelledKeys.has(key),
      );
      for (const { key } of anchors) unlabelledKeys.delete(key);
      return { spots, anchors };
    },
  };
}

function findObliqueView(detection: PoseDetection): Side | undefined {
  if (detection.landmarks.length === 0) return undefined;
  const yawDeg = getYawDeg(createSkeleton(detection));
  if (Math.abs(Math.abs(yawDeg) - 90) > MAX_OBLIQUE_DEG) return undefined;
  return yawDeg > 0 ? "right" : "left";
}

/** Estimates the landmarks of every frame in which the subject is turned to one side. */
function createAutoAnalyzer({
  poseDetector,
  landmarkKeys,
  signal,
}: AnalyzerOptions): FrameAnalyzer {
  let previous: PoseDetection | undefined;
  let currentView: PhotoView | undefined;
  let firstSide: Side | undefined;
  return {
    getView: () => firstSide,
    async analyzeFrame(frame) {
      const detection = await withPixels(frame, (pixels) =>
        poseDetector.detectFrame(pixels, previous, signal),
      );
      // One misjudged frame must not turn the subject round.
      const detectedView = detectView(detection);
      const isRepeated = previous && detectedView === detectView(previous);
      if (detectedView && (isRepeated || !currentView)) currentView = detectedView;
      previous = detection;

      const squareView = toSide(currentView);
      const view = squareView ?? findObliqueView(detection);
      const faceRects = [...detection.faceRects];
      if (!view) return { faceRects };

      firstSide ??= view;
      const oblique = !squareView;
      const landmarks = estimateLandmarks(detection, { view })
        .filter(({ key }) => landmarkKeys.includes(key))
        .map((landmark) => ({
          ...roundPoint(landmark),
          confirmed: landmark.confirmed && !oblique,
        }));
      return { view, oblique, landmarks, faceRects };
    },
  };
}

/** Finds only which way the subject faces. */
function createManualAnalyzer({ poseDetector, signal }: AnalyzerOptions): FrameAnalyzer {
  let nextAttemptMs = 0;
  let view: Side | undefined;
  return {
    getView: () => view,
    async analyzeFrame(frame) {
      if (view || frame.timeMs < nextAttemptMs) return {};
      nextAttemptMs = frame.timeMs + RETRY_INTERVAL_MS;
      const detection = await withPixels(frame, (pixels) => poseDetector.detect(pixels, signal));
      view = toSide(detectView(detection));
      return {};
    },
  };
}

export const ANALYZER_FACTORIES: Record<Mode, (options: AnalyzerOptions) => FrameAnalyzer> = {
  green: createGreenAnalyzer,
  auto: createAutoAnalyzer,
  manual: createManualAnalyzer,
};
