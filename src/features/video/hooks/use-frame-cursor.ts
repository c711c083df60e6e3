import { useState } from "react";
import type { VideoFile } from "../../../core/device/video/types";
import { clamp } from "../../../core/measure/geometry";
import type { TrackedFrame } from "../../../core/model/video-track";
import { formatSeconds } from "../domain/video-text";
import { useStill } from "./use-still";

/** The one position that the picture, the chart and the step buttons share. */
export function useFrameCursor(frames: readonly TrackedFrame[], file: VideoFile | undefined) {
  const [requestedIndex, setRequestedIndex] = useState(0);
  const lastIndex = frames.length - 1;
  const index = clamp(requestedIndex, 0, lastIndex);
  const timeMs = frames[index]?.t ?? 0;
  const still = useStill(file, timeMs);

  function findNearestIndex(targetMs: number): number {
    const distancesMs = frames.map(({ t }) => Math.abs(t - targetMs));
    return distancesMs.indexOf(Math.min(...distancesMs));
  }

  return {
    index,
    lastIndex,
    timeMs,
    text: `${formatSeconds(timeMs)} · frame ${index + 1} of ${frames.length}`,
    stillUri: still?.uri,
    /** The frame that `stillUri` shows. Points are drawn and edited on this one. */
    stillIndex: still ? findNearestIndex(still.timeMs) : index,
    moveTo: (newIndex: number) => setRequestedIndex(newIndex),
    moveToTime: (targetMs: number) => setRequestedIndex(findNearestIndex(targetMs)),
  };
}

export type FrameCursor = ReturnType<typeof useFrameCursor>;
