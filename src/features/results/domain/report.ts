import { listNeutralZeroRows, type NeutralZeroRow } from "../../../core/measure/neutral-zero";
import { evaluateSession } from "../../../core/measure/session-results";
import { getSessionTitle, getStepTitle } from "../../../core/measure/tests/catalog";
import type { Session } from "../../../core/model/session";
import type { UnitSystem } from "../../../core/model/settings";
import { formatDate } from "../../../core/text/dates";
import { type ReportSummary, summarizeViews } from "./report-summary";
import { createReportView, hasPhoto, type ReportView } from "./report-view";

/** A session's results with all of their wording. The screen, the JPEG and the PDF render this. */
export interface Report {
  /** The test and its date. */
  readonly caption: string;
  readonly summary?: ReportSummary;
  readonly views: readonly ReportView[];
  readonly motionRows: readonly NeutralZeroRow[];
  /** Names the steps and views that have no photo or video. Absent when there are none. */
  readonly skippedText?: string;
}

function listSkippedStepTitles({ steps, videos }: Session): string[] {
  const hasVideo = (stepId: string) =>
    videos.some((video) => video.stepId === stepId && video.status === "complete");
  return steps
    .filter(({ id, skipped, testType }) => skipped || (testType === "video" && !hasVideo(id)))
    .map(getStepTitle);
}

export function createReport(session: Session, units: UnitSystem): Report {
  const slotResults = evaluateSession(session);
  const views = slotResults.map((results) => createReportView(results, units));
  const skippedTitles = [
    ...listSkippedStepTitles(session),
    ...views.filter((view) => !hasPhoto(view)).map(({ slot }) => slot.title),
  ];
  return {
    caption: `${getSessionTitle(session)} · ${formatDate(session.date)}`,
    summary: summarizeViews(views),
    views,
    motionRows: listNeutralZeroRows(slotResults.flatMap(({ results }) => results)),
    skippedText: skippedTitles.length > 0 ? `Skipped: ${skippedTitles.join(", ")}.` : undefined,
  };
}
