import { roundTo } from "../../../core/measure/geometry";

/** One frame's value of an angle. */
export interface AngleSample {
  readonly frameIndex: number;
  readonly timeMs: number;
  /** In degrees, as measured. */
  readonly rawValue: number;
  /** In degrees, smoothed. */
  readonly value: number;
  /** In degrees per second. */
  readonly speed: number;
  /** True when a landmark was filled in between key frames, or is an unchecked estimate. */
  readonly estimated: boolean;
}

export interface AngleStatistics {
  readonly minimum: AngleSample;
  readonly maximum: AngleSample;
  readonly range: number;
  /** Unsigned, in degrees per second. */
  readonly peakSpeed: number;
  readonly repetitionCount: number;
  readonly estimated: boolean;
}

/** A smaller range is sway or measurement error, not a movement. */
const MIN_REPETITION_RANGE_DEG = 10;

/** A repetition comes within this fraction of the range of both extremes. */
const EXTREME_ZONE_FRACTION = 1 / 3;

/** Counts the movements from one extreme to the other and back. */
function countRepetitions(samples: readonly AngleSample[], minimum: number, range: number): number {
  if (range < MIN_REPETITION_RANGE_DEG) return 0;
  const isHighFlags = samples
    .map(({ value }) => (value - minimum) / range)
    .filter((fraction) => Math.min(fraction, 1 - fraction) <= EXTREME_ZONE_FRACTION)
    .map((fraction) => fraction > 0.5);
  const crossings = isHighFlags.slice(1).filter((isHigh, index) => isHigh !== isHighFlags[index]);
  return Math.floor(crossings.length / 2);
}

/** Returns undefined when there are no `samples`. */
export function computeStatistics(samples: readonly AngleSample[]): AngleStatistics | undefined {
  if (samples.length === 0) return undefined;
  const minimum = samples.reduce((best, sample) => (sample.value < best.value ? sample : best));
  const maximum = samples.reduce((best, sample) => (sample.value > best.value ? sample : best));
  const range = roundTo(maximum.value - minimum.value, 1);
  return {
    minimum,
    maximum,
    range,
    peakSpeed: Math.round(Math.max(...samples.map(({ speed }) => Math.abs(speed)))),
    repetitionCount: countRepetitions(samples, minimum.value, range),
    estimated: samples.some((sample) => sample.estimated),
  };
}
