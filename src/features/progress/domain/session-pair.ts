import moment from "moment";
import type { SessionSummary } from "../../../core/storage/summaries";
import { computeOverallChange, listSeries, listSessions, type MeasureHistory } from "./history";

export const STAGES = ["before", "after"] as const;
export type Stage = (typeof STAGES)[number];
export type Pair<T> = Readonly<Record<Stage, T>>;

export const STAGE_LABELS: Pair<string> = { before: "Before", after: "After" };

export interface SessionIds {
  readonly beforeId?: string;
  readonly afterId?: string;
}

/**
 * The sessions that a chart invites the user to compare: with two `tags`, the latest of each;
 * otherwise the first comparable one and the latest.
 */
export function suggestSessionIds(history: MeasureHistory, tags: readonly string[]): SessionIds {
  if (tags.length === 2) {
    const [before, after] = listSessions(
      tags.flatMap((tag) => listSeries(history, [tag])[0]?.latest ?? []),
    );
    return { beforeId: before?.id, afterId: after?.id };
  }
  const change = listSeries(history, tags).map(computeOverallChange).find(Boolean);
  return change ? { beforeId: change.before.session.id, afterId: change.after.session.id } : {};
}

/**
 * Picks two different sessions of `timeline`, which is ordered from newest to oldest. An id that is
 * absent or unknown defaults to the newest session and the oldest of the same test and mode.
 */
export function resolveSessionPair(
  timeline: readonly SessionSummary[],
  { beforeId, afterId }: SessionIds,
): Pair<SessionSummary> | undefined {
  const after = timeline.find(({ id }) => id === afterId) ?? timeline[0];
  const others = timeline.filter((summary) => summary !== after);
  const before =
    others.find(({ id }) => id === beforeId) ??
    others.filter(({ title, mode }) => title === after?.title && mode === after.mode).at(-1) ??
    others[0];
  if (!before || !after) return undefined;

  // Reversed dates would swap "improved" and "worse". Within one day, as with a brace on and off,
  // the order is the user's choice.
  const isReversed = moment(before.date).isAfter(after.date, "day");
  return isReversed ? { before: after, after: before } : { before, after };
}
