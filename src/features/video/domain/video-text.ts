import { formatValue, MODE_LABELS } from "../../../core/measure/format";
import { getLandmarkName } from "../../../core/measure/landmarks";
import type { VideoAnalysis } from "../../../core/model/video-analysis";
import type { TrackedFrame, VideoTrack } from "../../../core/model/video-track";
import { formatCount } from "../../../core/text/numbers";
import type { AngleSample, AngleStatistics } from "./angle-statistics";
import { listUserPoints } from "./corrections";
import { listLostKeys } from "./lost-frames";
import { MAX_CLIP_MS } from "./sampling";
import { listVideoLandmarks } from "./video-angles";

const NO_VALUE = "–";

const OBLIQUE_WARNING =
  "The person is not side-on. Timing and repetitions hold, but the angles are those of the picture, not of the joints.";

export const UNREADABLE_TRACK_MESSAGE = "The stored frames of this video cannot be read.";

export const METHOD_NOTE =
  "Angles are measured in the plane of the picture. Flexion and forward lean are positive. Values are smoothed without delay. A repetition is a movement there and back.";

export const STATISTIC_LABELS = ["Minimum", "Maximum", "Range", "Peak speed", "Repetitions"];

export function formatSeconds(timeMs: number, decimals = 2): string {
  return `${(timeMs / 1000).toFixed(decimals)} s`;
}

export function formatSample(sample: AngleSample | undefined): string {
  return sample ? formatValue(sample.value, "deg") : NO_VALUE;
}

/** In the order of `STATISTIC_LABELS`. */
export function formatStatistics(statistics: AngleStatistics | undefined): string[] {
  if (!statistics) return STATISTIC_LABELS.map(() => NO_VALUE);
  return [
    formatSample(statistics.minimum),
    formatSample(statistics.maximum),
    formatValue(statistics.range, "deg"),
    `${statistics.peakSpeed}°/s`,
    String(statistics.repetitionCount),
  ];
}

export function describeVideo({ startMs, endMs, mode }: VideoAnalysis, { frames }: VideoTrack) {
  const clip = `${formatSeconds(startMs, 1)} to ${formatSeconds(endMs, 1)}`;
  return `${MODE_LABELS[mode]} · ${clip} · ${formatCount(frames.length, "frame")}`;
}

/** Says where the points of `frame` come from, unless they were simply tracked. */
export function describeFrame(frame: TrackedFrame, video: VideoAnalysis): string | undefined {
  const keys = listVideoLandmarks(video);
  const lostKeys = listLostKeys(frame, keys);
  const lostNames =
    lostKeys.length > 2 ? `${lostKeys.length} points` : lostKeys.map(getLandmarkName).join(", ");
  if (video.mode === "manual") {
    if (lostNames) return `Not placed: ${lostNames}`;
    return frame.landmarks.every(({ confirmed }) => confirmed) ? "Key frame" : "Filled in";
  }
  if (lostNames) return `Lost: ${lostNames}`;
  if (frame.oblique) return "Not side-on";
  return listUserPoints(frame).length > 0 ? "Corrected" : undefined;
}

/** What limits the whole analysis: a damaged file or an oblique view. */
export function describeWarnings({ frames, truncated }: VideoTrack): string | undefined {
  const endTime = formatSeconds(frames.at(-1)?.t ?? 0, 1);
  const warnings = [
    truncated &&
      `The video file is cut short or damaged. The frames up to ${endTime} were analysed.`,
    frames.some(({ oblique }) => oblique) && OBLIQUE_WARNING,
  ];
  return warnings.filter(Boolean).join(" ") || undefined;
}

export function describeGaps(video: VideoAnalysis, { frames }: VideoTrack): string | undefined {
  const keys = listVideoLandmarks(video);
  const gapCount = frames.filter((frame) => listLostKeys(frame, keys).length > 0).length;
  if (gapCount === 0) return undefined;
  const cause = video.mode === "manual" ? "not placed" : "lost";
  return `A point is ${cause} in ${gapCount} of ${formatCount(frames.length, "frame")}. Its angles have no value there.`;
}

/** A recording that stops at the limit overruns it slightly, so whole seconds are compared. */
export function describeExcessLength(durationMs: number): string | undefined {
  if (Math.round(durationMs / 1000) * 1000 <= MAX_CLIP_MS) return undefined;
  return `This video lasts ${formatSeconds(durationMs, 0)}, and the limit is ${formatSeconds(MAX_CLIP_MS, 0)}. Trim it to the part that you want to analyse.`;
}
