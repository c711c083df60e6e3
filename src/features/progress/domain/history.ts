import { getFlagSeverity } from "../../../core/measure/flags";
import { SIDE_LABELS, VIEW_LABELS } from "../../../core/measure/format";
import type { Measure } from "../../../core/measure/types";
import { toSearchKey } from "../../../core/text/strings";
import { type Change, computeChange } from "./changes";
import type { MeasuredSession, Measurement } from "./measurements";

/** Their measurement error is larger than any change that training is likely to bring. */
const NOISY_MEASURE_KEYS = ["kyphosis", "lordosis", "rearfoot"];

/** Measurements from oldest to newest. */
interface MeasurementGroup {
  readonly measurements: readonly Measurement[];
  readonly latest: Measurement;
}

/** Every value of one measure, over all views and sides. */
export interface MeasureHistory extends MeasurementGroup {
  /** The most severely flagged of the latest values of its series. */
  readonly worst: Measurement;
  readonly sessionCount: number;
}

/** One line of a chart: one view and side of a measure, optionally limited to one tag. */
export interface Series extends MeasurementGroup {
  readonly label: string;
}

function groupMeasurements(
  measurements: readonly Measurement[],
  getKey: (measurement: Measurement) => string,
): MeasurementGroup[] {
  const groups = new Map<string, { measurements: Measurement[]; latest: Measurement }>();
  for (const measurement of measurements) {
    const key = getKey(measurement);
    const group = groups.get(key) ?? { measurements: [], latest: measurement };
    group.measurements.push(measurement);
    group.latest = measurement;
    groups.set(key, group);
  }
  return [...groups.values()];
}

const groupBySeries = (measurements: readonly Measurement[]) =>
  groupMeasurements(measurements, ({ seriesKey }) => seriesKey);

/** Lists the distinct sessions of `measurements`, from oldest to newest. */
export function listSessions(measurements: readonly Measurement[]): MeasuredSession[] {
  const sessions = [...new Set(measurements.map(({ session }) => session))];
  return sessions.sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
}

export function isTooNoisy({ key }: Measure): boolean {
  return NOISY_MEASURE_KEYS.includes(key);
}

function createHistory(group: MeasurementGroup): MeasureHistory {
  const worst = groupBySeries(group.measurements)
    .map(({ latest }) => latest)
    .reduce((a, b) => (getFlagSeverity(b.flag) > getFlagSeverity(a.flag) ? b : a));
  const sessionCount = new Set(group.measurements.map(({ session }) => session)).size;
  return { ...group, worst, sessionCount };
}

/** Sort keys in order of precedence; higher is more useful. */
function listRankKeys({ latest, worst, measurements, sessionCount }: MeasureHistory): number[] {
  const { measure } = latest;
  return [
    Number(sessionCount > 1),
    Number(measure.optimum !== undefined && !isTooNoisy(measure)),
    // A finding that has since resolved still shows more progress than a milder, current one.
    Math.max(...measurements.map(({ flag }) => getFlagSeverity(flag))),
    getFlagSeverity(worst.flag),
    sessionCount,
  ];
}

/** Groups chronological `measurements` by measure, with the worst trackable finding first. */
export function listMeasureHistories(measurements: readonly Measurement[]): MeasureHistory[] {
  return groupMeasurements(measurements, ({ measure }) => measure.key)
    .map(createHistory)
    .map((history) => ({ history, keys: listRankKeys(history) }))
    .sort((a, b) => b.keys.map((key, index) => key - (a.keys[index] ?? 0)).find(Boolean) ?? 0)
    .map(({ history }) => history);
}

/** Lists the tags in `history`. Spellings that differ only in case or spacing are one tag. */
export function listTags({ measurements }: MeasureHistory): string[] {
  const spellings = new Set(measurements.flatMap(({ session }) => session.visit.tags));
  const tagsByKey = new Map([...spellings].map((tag) => [toSearchKey(tag), tag]));
  return [...tagsByKey.values()].sort((a, b) => a.localeCompare(b));
}

export function hasTag({ visit }: MeasuredSession, tag: string): boolean {
  return visit.tags.map(toSearchKey).includes(toSearchKey(tag));
}

function createSeries(group: MeasurementGroup, tag?: string): Series {
  const { measure, view } = group.latest;
  const label = measure.side ? SIDE_LABELS[measure.side] : VIEW_LABELS[view];
  return { ...group, label: tag ? `${label}, ${tag}` : label };
}

/** Splits `history` by view and side and, given `tags`, into one set of series for each tag. */
export function listSeries({ measurements }: MeasureHistory, tags: readonly string[]): Series[] {
  if (tags.length === 0) return groupBySeries(measurements).map((group) => createSeries(group));
  return tags.flatMap((tag) => {
    const tagged = measurements.filter(({ session }) => hasTag(session, tag));
    return groupBySeries(tagged).map((group) => createSeries(group, tag));
  });
}

/** The change to the latest value of `series` from its first value in the same mode. */
export function computeOverallChange({ measurements, latest }: Series): Change | undefined {
  const baseline = measurements.find(({ mode }) => mode === latest.mode);
  return baseline && baseline !== latest ? computeChange(baseline, latest) : undefined;
}
