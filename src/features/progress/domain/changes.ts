import type { Measure } from "../../../core/measure/types";
import { roundForUnit } from "../../../core/measure/units";
import { toSearchKey } from "../../../core/text/strings";
import type { Measurement } from "./measurements";

/**
 * `changed` exceeds measurement error without being better or worse.
 * `incomparable` means that the two values come from different modes.
 */
export type Verdict = "improved" | "worse" | "within_error" | "changed" | "incomparable";

export interface Change {
  readonly before: Measurement;
  readonly after: Measurement;
  /** `after.value` minus `before.value`. */
  readonly difference: number;
  /** The smallest difference that exceeds measurement error. */
  readonly threshold: number;
  readonly verdict: Verdict;
  /** True when either value depends on an unconfirmed landmark. */
  readonly estimated: boolean;
}

function getThreshold(before: Measurement, after: Measurement): number {
  const { changeThreshold = Infinity, interExaminerThreshold = changeThreshold } = after.measure;
  const isSameExaminer =
    toSearchKey(before.session.visit.examiner) === toSearchKey(after.session.visit.examiner);
  return isSameExaminer ? changeThreshold : interExaminerThreshold;
}

/** Beyond the optimum, on the open side of a one-sided range, every value is equally good. */
function getDeviation({ bands }: Measure, optimum: number, value: number): number {
  const limit = bands?.normal[value < optimum ? 0 : 1];
  return limit === undefined || Number.isFinite(limit) ? Math.abs(value - optimum) : 0;
}

/** A normal range with an open end has a better direction; inside a closed one, no value is better. */
function hasOpenNormalRange(measure: Measure): boolean {
  return (measure.gradedBy ?? measure).bands?.normal.every(Number.isFinite) === false;
}

function classifyChange(before: Measurement, after: Measurement, threshold: number): Verdict {
  const { measure } = after;
  const { optimum, unit } = measure;
  const exceedsError = (amount: number) => Math.abs(roundForUnit(amount, unit)) >= threshold;

  if (before.mode !== after.mode) return "incomparable";
  if (!exceedsError(after.value - before.value)) return "within_error";
  if (optimum === undefined) return "changed";
  const areBothNormal = before.flag === "normal" && after.flag === "normal";
  if (areBothNormal && !hasOpenNormalRange(measure)) return "changed";

  // A value that crosses the optimum can move far and end no closer to it.
  const gain =
    getDeviation(measure, optimum, before.value) - getDeviation(measure, optimum, after.value);
  if (!exceedsError(gain)) return "changed";
  return gain > 0 ? "improved" : "worse";
}

/** `before` and `after` must have the same `seriesKey`. */
export function computeChange(before: Measurement, after: Measurement): Change {
  const threshold = getThreshold(before, after);
  return {
    before,
    after,
    difference: roundForUnit(after.value - before.value, after.measure.unit),
    threshold,
    verdict: classifyChange(before, after, threshold),
    estimated: before.estimated || after.estimated,
  };
}

/** Lists the change of every measurement in `after` whose series also occurs in `before`. */
export function listChanges(
  before: readonly Measurement[],
  after: readonly Measurement[],
): Change[] {
  return after.flatMap((measurement) => {
    const earlier = before.find(({ seriesKey }) => seriesKey === measurement.seriesKey);
    return earlier ? computeChange(earlier, measurement) : [];
  });
}
