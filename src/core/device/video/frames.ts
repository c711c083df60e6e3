/** Larger videos are analysed at this size. */
export const MAX_FRAME_SIDE_PX = 1920;

/** Seeking slightly into a frame keeps rounding from selecting the frame before it. */
const SEEK_MARGIN_MS = 1;

const SINGLE_FRAME_DURATION_MS = 100;

export function toSeekSeconds(frameTimeMs: number): number {
  return (frameTimeMs + SEEK_MARGIN_MS) / 1000;
}

/** Returns each frame's duration in whole milliseconds. The last repeats the one before it. */
export function listFrameDurations(timesMs: readonly number[]): number[] {
  let durationMs = SINGLE_FRAME_DURATION_MS;
  return timesMs.map((timeMs, index) => {
    const nextTimeMs = timesMs[index + 1];
    if (nextTimeMs !== undefined) durationMs = Math.round(nextTimeMs) - Math.round(timeMs);
    return durationMs;
  });
}
