import { describeDirection, formatResultValue } from "../../../core/measure/format";
import type { Session } from "../../../core/model/session";
import { formatDate } from "../../../core/text/dates";
import type { Change, Verdict } from "./changes";
import type { Measurement } from "./measurements";

const VERDICT_LABELS: Readonly<Record<Verdict, string>> = {
  improved: "Improved",
  worse: "Worse",
  within_error: "Within measurement error",
  changed: "Changed",
  incomparable: "Not comparable",
};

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
