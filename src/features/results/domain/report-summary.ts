import { getFlagSeverity } from "../../../core/measure/flags";
import { describeDirection, SIDE_LABELS } from "../../../core/measure/format";
import type { Finding } from "../../../core/measure/types";
import { formatCount } from "../../../core/text/numbers";
import type { ReportMeasure, ResultStatus } from "./report-measure";
import type { ReportView } from "./report-view";

/** A finding, merged over every view and side that shows it. */
export interface ReportFinding extends Finding {
  /** That of its worst measurement. */
  readonly status: ResultStatus;
  /** Where it was measured and by how much, such as "Right side: 44.0° · Left side: 47.5°". */
  readonly evidenceText: string;
}

export interface ReportSummary {
  readonly headline: string;
  /** One entry for each status that occurs, with its count in the label, such as "3 mild". */
  readonly counts: readonly ResultStatus[];
  /** Worst first. */
  readonly findings: readonly ReportFinding[];
  /** Present when any value is estimated. */
  readonly estimateNote?: string;
}

type LocatedMeasure = ReportMeasure & Pick<ReportView, "slot">;

const ESTIMATE_NOTE =
  "Values that read “estimated” rest on points that were placed automatically and have not been checked.";

/** How far a value lies outside its normal range, as a share of its scale. */
function getRelativeExcess({ scaleResult: { measure, value } }: ReportMeasure): number {
  if (!measure.bands) return 0;
  const [min, max] = measure.bands.normal;
  return Math.max(min - value, value - max) / (measure.scale[1] - measure.scale[0]);
}

function compareWorstFirst(a: ReportMeasure, b: ReportMeasure): number {
  return (
    getFlagSeverity(b.status.flag) - getFlagSeverity(a.status.flag) ||
    Number(a.status.estimated) - Number(b.status.estimated) ||
    getRelativeExcess(b) - getRelativeExcess(a)
  );
}

/** The side or the view; or the measure, where several of the view can give the same finding. */
function describeSource({ slot, title, result }: LocatedMeasure): string {
  if (result.measure.side) return SIDE_LABELS[result.measure.side];
  const sourceCount = slot.measures
    .map((measure) => Object.values((measure.gradedBy ?? measure).findings ?? {}))
    .filter((findings) =>
      findings.some((finding) => finding.title === result.finding?.title),
    ).length;
  return sourceCount > 1 ? `${title} (${slot.title.toLowerCase()})` : slot.title;
}

function describeEvidence(measure: LocatedMeasure): string {
  const { result, valueText, status } = measure;
  const words = [valueText, describeDirection(result), status.estimated && "(estimated)"];
  return `${describeSource(measure)}: ${words.filter(Boolean).join(" ")}`;
}

function mergeFindings(measures: readonly LocatedMeasure[]): ReportFinding[] {
  return measures.flatMap((measure) => {
    const { finding } = measure.result;
    const matches = measures.filter(({ result }) => result.finding?.title === finding?.title);
    if (!finding || matches[0] !== measure) return [];
    return {
      ...finding,
      status: measure.status,
      evidenceText: matches.map(describeEvidence).join(" · "),
    };
  });
}

function countStatuses(statuses: readonly ResultStatus[]): ResultStatus[] {
  return statuses.flatMap((status) => {
    const matches = statuses.filter(({ label }) => label === status.label);
    if (matches[0] !== status) return [];
    return { ...status, label: `${matches.length} ${status.label.toLowerCase()}` };
  });
}

function createHeadline(flaggedStatuses: readonly ResultStatus[], measureCount: number): string {
  if (flaggedStatuses.length === 0) return `${formatCount(measureCount, "measure")} taken`;
  const totalCount = flaggedStatuses.length;
  const outsideCount = flaggedStatuses.filter(({ flag }) => flag !== "normal").length;
  const qualifier = flaggedStatuses.some(({ estimated }) => estimated) ? " (estimated)" : "";
  const share = `${outsideCount || totalCount} of ${formatCount(totalCount, "measure")}`;
  return `${share} ${outsideCount > 0 ? "outside" : "within"} the normal range${qualifier}`;
}

/** Returns undefined when `views` have no measured value. */
export function summarizeViews(views: readonly ReportView[]): ReportSummary | undefined {
  const measures = views
    .flatMap(({ slot, measures }) => measures.map((measure) => ({ ...measure, slot })))
    .sort(compareWorstFirst);
  if (measures.length === 0) return undefined;
  const flaggedStatuses = measures.map(({ status }) => status).filter(({ flag }) => flag);
  return {
    headline: createHeadline(flaggedStatuses, measures.length),
    counts: countStatuses(flaggedStatuses),
    findings: mergeFindings(measures),
    estimateNote: measures.some(({ status }) => status.estimated) ? ESTIMATE_NOTE : undefined,
  };
}
