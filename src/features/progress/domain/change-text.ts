import {
  describeDirection,
  formatResultValue,
  formatValue,
  getMeasureTitle,
  UNIT_SUFFIXES,
  VIEW_LABELS,
} from "../../../core/measure/format";
import type { Unit } from "../../../core/model/primitives";
import type { Session } from "../../../core/model/session";
import { formatDate } from "../../../core/text/dates";
import { formatCount } from "../../../core/text/numbers";
import type { Change, Verdict } from "./changes";
import type { Measurement } from "./measurements";

const VERDICT_LABELS: Readonly<Record<Verdict, string>> = {
  improved: "Improved",
  worse: "Worse",
  within_error: "Within measurement error",
  changed: "Changed",
  incomparable: "Not comparable",
};

export const VERDICT_TONES = {
  improved: "normal",
  worse: "mild",
  within_error: "primary",
  changed: "primary",
  incomparable: "primary",
} as const;

export function formatVerdict({ verdict, estimated }: Change): string {
  const label = VERDICT_LABELS[verdict];
  return estimated && verdict !== "incomparable" ? `${label} (estimated)` : label;
}

/** The value as Results shows it. An estimated one reads "about 3.0°". */
export function formatMagnitude(measurement: Measurement): string {
  return (measurement.estimated ? "about " : "") + formatResultValue(measurement);
}

/** The value with its sign in words, such as "3.0° right side lower". */
export function formatMeasurement(measurement: Measurement): string {
  return [formatMagnitude(measurement), describeDirection(measurement)].filter(Boolean).join(" ");
}

/** Such as "3 Jan 2027 (brace on)". */
export function formatTaggedDate({ date, visit }: Pick<Session, "date" | "visit">): string {
  return formatDate(date) + (visit.tags.length > 0 ? ` (${visit.tags.join(", ")})` : "");
}

/** Such as "Was 44.0° on 3 Jan 2027". */
export function describeBaseline({ before }: Change): string {
  return `Was ${formatMeasurement(before)} on ${formatTaggedDate(before.session)}`;
}

/** Such as "+7.0°". It has no sign where the values put their signs into words. */
export function formatDifference({ difference, after: { measure } }: Change): string {
  if (measure.directions) return formatValue(Math.abs(difference), measure.unit);
  return (difference > 0 ? "+" : "") + formatValue(difference, measure.unit);
}

/** Formats a round number without trailing zeros, such as "−5°". */
export function formatRoundValue(value: number, unit: Unit): string {
  return String(value).replace("-", "−") + UNIT_SUFFIXES[unit];
}

export function formatThreshold({ threshold, after }: Change): string {
  return `±${formatRoundValue(threshold, after.measure.unit)}`;
}

/** Such as "Improved: Craniovertebral angle (right side), from 44.0° to 51.0°." */
export function describeChange(change: Change): string {
  const { before, after } = change;
  const title = `${getMeasureTitle(after.measure)} (${VIEW_LABELS[after.view].toLowerCase()})`;
  return `${formatVerdict(change)}: ${title}, from ${formatMeasurement(before)} to ${formatMeasurement(after)}.`;
}

/** Such as "7 measures compared: 2 improved, 5 within measurement error." */
export function summarizeChanges(changes: readonly Change[]): string {
  if (changes.length === 0) return "These assessments have no measure in common.";
  const counts = Object.entries(VERDICT_LABELS).flatMap(([verdict, label]) => {
    const count = changes.filter((change) => change.verdict === verdict).length;
    return count > 0 ? `${count} ${label.toLowerCase()}` : [];
  });
  const caveat = changes.some(({ estimated }) => estimated) ? " Some values are estimated." : "";
  return `${formatCount(changes.length, "measure")} compared: ${counts.join(", ")}.${caveat}`;
}
