import { MODE_LABELS } from "../../../core/measure/format";
import { evaluateSession } from "../../../core/measure/session-results";
import type { MeasureResult, PhotoSlot } from "../../../core/measure/types";
import type { Photo } from "../../../core/model/photo";
import type { Session } from "../../../core/model/session";
import { type Change, listChanges, type Verdict } from "./changes";
import { hasTag, isTooNoisy, listMeasureHistories, listSeries } from "./history";
import { getSeriesKey, listMeasurements, type Measurement } from "./measurements";
import type { Pair } from "./session-pair";

/** A view that both sessions photographed. */
export interface ViewComparison {
  readonly slot: PhotoSlot;
  readonly photos: Pair<Photo>;
  readonly results: Pair<readonly MeasureResult[]>;
  readonly changes: readonly Change[];
}

export function listViewComparisons({ before, after }: Pair<Session>): ViewComparison[] {
  const changes = listChanges(listMeasurements(before), listMeasurements(after));
  const earlierSlots = evaluateSession(before);
  return evaluateSession(after).flatMap(({ slot, photo, results }) => {
    const earlier = earlierSlots.find((candidate) => candidate.slot.id === slot.id);
    if (!photo || !earlier?.photo) return [];
    const seriesKeys = slot.measures.map((measure) => getSeriesKey(measure, slot.view));
    return {
      slot,
      photos: { before: earlier.photo, after: photo },
      results: { before: earlier.results, after: results },
      changes: changes.filter((change) => seriesKeys.includes(change.after.seriesKey)),
    };
  });
}

export function isRealChange({ verdict }: Change): boolean {
  return verdict !== "within_error" && verdict !== "incomparable";
}

/** The first of the views with the most changes beyond measurement error. */
export function findMostChangedView(views: readonly ViewComparison[]): ViewComparison | undefined {
  const countRealChanges = (view: ViewComparison) => view.changes.filter(isRealChange).length;
  return [...views].sort((a, b) => countRealChanges(b) - countRealChanges(a))[0];
}

/** Explains the verdicts among `changes` that do not speak for themselves. */
export function explainVerdicts(changes: readonly Change[]): string {
  const findChange = (verdict: Verdict) => changes.find((change) => change.verdict === verdict);
  const mismatch = findChange("incomparable");
  return [
    findChange("within_error") &&
      "Within measurement error: repeating the test can give a difference of this size.",
    findChange("changed") && "Changed: a real difference that is neither better nor worse.",
    mismatch &&
      `Not comparable: the modes differ (${MODE_LABELS[mismatch.before.mode]} and ${MODE_LABELS[mismatch.after.mode]}), which alone can shift a value.`,
  ]
    .filter(Boolean)
    .join(" ");
}

/** One tag of each session that the other lacks, such as "brace off" and "brace on"; or none. */
function listContrastingTags({ before, after }: Pair<Session>): string[] {
  const beforeTag = before.visit.tags.find((tag) => !hasTag(after, tag));
  const afterTag = after.visit.tags.find((tag) => !hasTag(before, tag));
  return beforeTag && afterTag ? [beforeTag, afterTag] : [];
}

/** Charts `history`, up to the later of `sessions`, for each trackable measure that both have. */
export function listReportCharts(sessions: Pair<Session>, history: readonly Measurement[]) {
  const { before, after } = sessions;
  const changes = listChanges(listMeasurements(before), listMeasurements(after));
  const seriesKeys = new Set(
    changes.flatMap((change) => (isTooNoisy(change.after.measure) ? [] : change.after.seriesKey)),
  );
  const endTime = Math.max(Date.parse(before.date), Date.parse(after.date));
  const measurements = history.filter(
    ({ seriesKey, session }) => seriesKeys.has(seriesKey) && Date.parse(session.date) <= endTime,
  );
  return listMeasureHistories(measurements).map((measureHistory) => ({
    measure: measureHistory.latest.measure,
    seriesList: listSeries(measureHistory, listContrastingTags(sessions)),
  }));
}
