import type { VideoFile } from "../../../core/device/video/types";
import { createId } from "../../../core/ids";
import type { Mode } from "../../../core/model/primitives";
import type { VideoAnalysis } from "../../../core/model/video-analysis";
import { DEFAULT_SAMPLING_RATE, MAX_CLIP_MS } from "./sampling";
import { DEFAULT_ANGLE_CHOICE } from "./video-angles";

/** A draft with the default settings and no files. */
export function createVideoAnalysis(
  stepId: string,
  { width, height, durationMs }: Pick<VideoFile, "width" | "height" | "durationMs">,
  mode: Mode,
): VideoAnalysis {
  return {
    ...DEFAULT_ANGLE_CHOICE,
    id: createId(),
    stepId,
    status: "draft",
    widthPx: width,
    heightPx: height,
    durationMs,
    startMs: 0,
    endMs: Math.min(durationMs, MAX_CLIP_MS),
    fps: DEFAULT_SAMPLING_RATE,
    mode,
    view: "right",
    rollDeg: 0,
    maskEnabled: true,
    resultMasked: false,
  };
}
