import { findLandmark } from "../../../core/measure/landmarks";
import type { TrackedFrame } from "../../../core/model/video-track";

export function listLostKeys(frame: TrackedFrame, keys: readonly string[]): string[] {
  return keys.filter((key) => !findLandmark(frame.landmarks, key));
}

/** Lists the indexes of the frames in which a landmark of `keys` goes missing. */
export function listGapStarts(frames: readonly TrackedFrame[], keys: readonly string[]): number[] {
  const lostKeysByFrame = frames.map((frame) => listLostKeys(frame, keys));
  return lostKeysByFrame.flatMap((lostKeys, index) =>
    lostKeys.some((key) => !lostKeysByFrame[index - 1]?.includes(key)) ? index : [],
  );
}

/** The first of `gapStarts` after `frameIndex`, wrapping round to the beginning. */
export function findNextGap(gapStarts: readonly number[], frameIndex: number): number | undefined {
  return gapStarts.find((index) => index > frameIndex) ?? gapStarts[0];
}
