import { useMemo } from "react";
import { Button } from "../../../components/button";
import type { VideoAnalysis } from "../../../core/model/video-analysis";
import type { TrackedFrame } from "../../../core/model/video-track";
import { findNextGap, listGapStarts } from "../domain/lost-frames";
import { listVideoLandmarks } from "../domain/video-angles";
import type { FrameCursor } from "../hooks/use-frame-cursor";

interface NextLostButtonProps {
  readonly video: VideoAnalysis;
  readonly frames: readonly TrackedFrame[];
  readonly cursor: FrameCursor;
}

/** Jumps to the next frame in which a point goes missing. Renders nothing when none does. */
export function NextLostButton({ video, frames, cursor }: NextLostButtonProps) {
  const gapStarts = useMemo(
    () => listGapStarts(frames, listVideoLandmarks(video)),
    [frames, video],
  );
  const gapIndex = findNextGap(gapStarts, cursor.index);
  if (gapIndex === undefined || video.mode === "manual") return null;
  return (
    <Button
      compact
      fill
      variant="secondary"
      label="Next lost"
      onPress={() => cursor.moveTo(gapIndex)}
    />
  );
}
