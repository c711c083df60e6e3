import { evaluateMeasure } from "../../../core/measure/engine";
import { roundTo, wrapDegrees } from "../../../core/measure/geometry";
import type { Measure, MeasuredFrame } from "../../../core/measure/types";
import type { VideoAnalysis } from "../../../core/model/video-analysis";
import type { TrackedFrame } from "../../../core/model/video-track";
import { type AngleSample, type AngleStatistics, computeStatistics } from "./angle-statistics";
import { smoothRun } from "./smoothing";
import { type AngleChoice, listVideoMeasures } from "./video-angles";

export type VideoOrientation = Pick<VideoAnalysis, "view" | "rollDeg">;

export interface AngleSeries {
  readonly measure: Measure;
  /** Stretches of consecutive frames that have a value. Between them a landmark is lost. */
  readonly runs: readonly (readonly AngleSample[])[];
  /** Absent when no frame has a value. */
  readonly statistics?: AngleStatistics;
}

export function toMeasuredFrame(frame: TrackedFrame, video: VideoOrientation): MeasuredFrame {
  return { landmarks: frame.landmarks, view: frame.view ?? video.view, rollDeg: video.rollDeg };
}

function measureRuns(measure: Measure, frames: readonly TrackedFrame[], video: VideoOrientation) {
  const runs: AngleSample[][] = [];
  let run: AngleSample[] = [];
  frames.forEach((frame, frameIndex) => {
    const result = evaluateMeasure(measure, toMeasuredFrame(frame, video));
    if (!result) {
      run = [];
      return;
    }
    if (run.length === 0) runs.push(run);
    const { value: rawValue, estimated } = result;
    // An angle that passes 180° continues beyond it, instead of jumping to -180°.
    const previousValue = run.at(-1)?.value ?? rawValue;
    const value = previousValue + wrapDegrees(rawValue - previousValue);
    run.push({ frameIndex, timeMs: frame.t, rawValue, value, speed: 0, estimated });
  });
  return runs;
}

export function computeAngleSeries(
  frames: readonly TrackedFrame[],
  video: AngleChoice & VideoOrientation,
): AngleSeries[] {
  return listVideoMeasures(video).map((measure) => {
    const runs = measureRuns(measure, frames, video).map((run) =>
      smoothRun(run).map((sample) => ({ ...sample, value: roundTo(sample.value, 1) })),
    );
    return { measure, runs, statistics: computeStatistics(runs.flat()) };
  });
}

/** Returns undefined when the angle has no value in that frame. */
export function findSample({ runs }: AngleSeries, frameIndex: number): AngleSample | undefined {
  for (const run of runs) {
    const sample = run[frameIndex - (run[0]?.frameIndex ?? 0)];
    if (sample) return sample;
  }
  return undefined;
}
