import type { Size } from "../../model/primitives";
import type { TrackedFrame } from "../../model/video-track";
import { getMedian } from "../median";
import { estimatePxPerCm } from "./body-segments";
import { MarkerTracker } from "./marker-tracker";

/** What the longer side of a frame typically spans at the subject's distance. */
const TYPICAL_FRAME_SPAN_CM = 250;

/** The median scale of `frames`, or a typical one where no frame shows a whole body segment. */
export function estimateVideoScale(frames: readonly TrackedFrame[], frameSize: Size): number {
  const scales = frames.flatMap(
    ({ anchors = [], landmarks }) => estimatePxPerCm([...anchors, ...landmarks]) ?? [],
  );
  const typicalScale = Math.max(frameSize.width, frameSize.height) / TYPICAL_FRAME_SPAN_CM;
  return scales.length > 0 ? getMedian(scales) : typicalScale;
}

/** The index of the last frame that anchors a marker for the first time. */
function findLastStartIndex(frames: readonly TrackedFrame[]): number {
  const startIndexes = new Map<string, number>();
  frames.forEach(({ anchors = [] }, index) => {
    for (const { key } of anchors) if (!startIndexes.has(key)) startIndexes.set(key, index);
  });
  return Math.max(0, ...startIndexes.values());
}

/** Derives the landmarks of every frame by following the anchored markers through the spots. */
export function trackMarkers(frames: readonly TrackedFrame[], frameSize: Size): TrackedFrame[] {
  const anchoredFrames = frames.filter(({ anchors }) => anchors?.length);
  const pxPerCm = estimateVideoScale(anchoredFrames, frameSize);

  const forwardTracker = new MarkerTracker(pxPerCm);
  const trackedFrames = frames.map((frame) => ({
    ...frame,
    landmarks: forwardTracker.trackFrame(frame.t, frame.spots ?? [], frame.anchors ?? []),
  }));

  // A second pass follows each marker back from its first anchor.
  const backwardTracker = new MarkerTracker(pxPerCm);
  for (const frame of trackedFrames.slice(0, findLastStartIndex(frames) + 1).reverse()) {
    frame.landmarks = backwardTracker.trackFrame(frame.t, frame.spots ?? [], frame.landmarks);
  }
  return trackedFrames;
}
