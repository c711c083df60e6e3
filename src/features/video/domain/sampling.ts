import { clamp } from "../../../core/measure/geometry";
import type { VideoAnalysis } from "../../../core/model/video-analysis";

export const MAX_CLIP_MS = 60_000;
const MIN_CLIP_MS = 500;
export const SAMPLING_RATES = [5, 10, 15, 30];
export const DEFAULT_SAMPLING_RATE = 10;

/** Timestamps jitter, so a frame this much too early still counts as due. */
const JITTER_MS = 8;

export type Clip = Pick<VideoAnalysis, "startMs" | "endMs">;

/** Picks the frames of the clip to analyse: about `fps` a second, and none of them twice. */
export function selectFrameTimes(
  frameTimesMs: readonly number[],
  { startMs, endMs, fps }: Clip & Pick<VideoAnalysis, "fps">,
): number[] {
  const intervalMs = 1000 / fps;
  const selectedTimesMs: number[] = [];
  let dueMs = startMs;
  for (const timeMs of frameTimesMs) {
    if (timeMs < dueMs - JITTER_MS || timeMs >= endMs) continue;
    selectedTimesMs.push(timeMs);
    dueMs = Math.max(dueMs, timeMs - intervalMs / 2) + intervalMs;
  }
  return selectedTimesMs;
}

/** Moves one end of `clip` to `timeMs`. The other end follows, to keep the length within limits. */
export function moveClipEnd(clip: Clip, end: keyof Clip, timeMs: number, durationMs: number): Clip {
  const minLengthMs = Math.min(MIN_CLIP_MS, durationMs);
  if (end === "startMs") {
    const startMs = clamp(timeMs, 0, durationMs - minLengthMs);
    return { startMs, endMs: clamp(clip.endMs, startMs + minLengthMs, startMs + MAX_CLIP_MS) };
  }
  const endMs = clamp(timeMs, minLengthMs, durationMs);
  return { startMs: clamp(clip.startMs, endMs - MAX_CLIP_MS, endMs - minLengthMs), endMs };
}
