import type { Subject } from "../model/subject";
import { isSameJson } from "./merge-changes";
import type { RecordReader } from "./record-reader";
import {
  type SessionSummary,
  type SubjectSummary,
  summarizeSession,
  summarizeSubject,
} from "./summaries";
import { SESSIONS, SINGLETON_ID, SUBJECT_INDEX, SUBJECTS, TIMELINES } from "./tables";
import type { Transaction } from "./transaction";

// The subject index and the timelines let lists open without reading any session.
// Both are derived, so a missing or unreadable one is rebuilt from the records.

export function sortNewestFirst(timeline: readonly SessionSummary[]): SessionSummary[] {
  return [...timeline].sort((a, b) => Date.parse(b.date) - Date.parse(a.date));
}

export async function readTimeline(
  reader: RecordReader,
  subjectId: string,
): Promise<SessionSummary[]> {
  const timeline = await reader.get(TIMELINES, subjectId);
  if (timeline) return timeline;
  const sessions = await reader.getAll(SESSIONS);
  return sortNewestFirst(
    sessions.filter((session) => session.subjectId === subjectId).map(summarizeSession),
  );
}

export async function readSubjectIndex(reader: RecordReader): Promise<SubjectSummary[]> {
  const index = await reader.get(SUBJECT_INDEX, SINGLETON_ID);
  if (index) return index;
  const subjects = await reader.getAll(SUBJECTS);
  return Promise.all(
    subjects.map(async (subject) =>
      summarizeSubject(subject, await readTimeline(reader, subject.id)),
    ),
  );
}

/** Replaces the index entry of `subjectId` with `summary`, or removes it without one. */
export async function writeIndexEntry(
  transaction: Transaction,
  subjectId: string,
  summary?: SubjectSummary,
): Promise<void> {
  const otherEntries = (await readSubjectIndex(transaction)).filter(({ id }) => id !== subjectId);
  transaction.put(SUBJECT_INDEX, SINGLETON_ID, summary ? [summary, ...otherEntries] : otherEntries);
}

/** Replaces the timeline entry of `sessionId` with `summary`, or removes it without one. */
export async function writeTimelineEntry(
  transaction: Transaction,
  subject: Subject,
  sessionId: string,
  summary?: SessionSummary,
): Promise<void> {
  const oldTimeline = await readTimeline(transaction, subject.id);
  const otherEntries = oldTimeline.filter(({ id }) => id !== sessionId);
  const newTimeline = summary ? sortNewestFirst([summary, ...otherEntries]) : otherEntries;
  transaction.put(TIMELINES, subject.id, newTimeline);

  // Most autosaves leave the subject's summary as it was, and so need not touch the index.
  const subjectSummary = summarizeSubject(subject, newTimeline);
  if (!isSameJson(subjectSummary, summarizeSubject(subject, oldTimeline))) {
    await writeIndexEntry(transaction, subject.id, subjectSummary);
  }
}
