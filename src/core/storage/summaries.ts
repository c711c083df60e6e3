import * as z from "zod";
import { findWorstFlag } from "../measure/flags";
import { getSessionTitle } from "../measure/tests/catalog";
import { dateTimeSchema, filePathSchema, flagSchema } from "../model/primitives";
import { type Session, sessionSchema } from "../model/session";
import { type Subject, subjectSchema } from "../model/subject";

export const sessionSummarySchema = sessionSchema
  .pick({ id: true, date: true, testType: true, mode: true, status: true, visit: true })
  .extend({
    title: z.string(),
    /** True for a draft with no photo or video, which lists hide. */
    isEmpty: z.boolean(),
    photoCount: z.int(),
    flag: flagSchema.optional(),
    estimated: z.boolean(),
    findingCount: z.int(),
    thumbnailUri: filePathSchema.optional(),
  });
/** What a timeline shows of a session. */
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

export const subjectSummarySchema = subjectSchema
  .pick({ id: true, name: true, archived: true, createdAt: true })
  .extend({
    lastAssessedAt: dateTimeSchema.optional(),
    sessionCount: z.int(),
    hasDraft: z.boolean(),
  });
/** What a list of people shows of a subject. */
export type SubjectSummary = z.infer<typeof subjectSummarySchema>;

export function summarizeSession(session: Session): SessionSummary {
  const { id, date, testType, mode, status, visit, photos, videos } = session;
  // A proportion is not a finding about posture.
  const metrics = session.metrics.filter((metric) => metric.unit !== "ratio");
  return {
    id,
    date,
    testType,
    mode,
    status,
    visit,
    title: getSessionTitle(session),
    isEmpty: photos.length + videos.length === 0 && session.conclusion === "",
    photoCount: photos.length,
    flag: findWorstFlag(metrics),
    estimated: metrics.some((metric) => metric.estimated),
    findingCount: metrics.filter(({ flag }) => flag === "mild" || flag === "marked").length,
    thumbnailUri: [...photos, ...videos].find((media) => media.thumbnailUri)?.thumbnailUri,
  };
}

/** `timeline` is ordered from newest to oldest. */
export function summarizeSubject(
  { id, name, archived, createdAt }: Subject,
  timeline: readonly SessionSummary[],
): SubjectSummary {
  const completeSessions = timeline.filter((session) => session.status === "complete");
  return {
    id,
    name,
    archived,
    createdAt,
    lastAssessedAt: completeSessions[0]?.date,
    sessionCount: completeSessions.length,
    hasDraft: timeline.some((session) => session.status === "draft" && !session.isEmpty),
  };
}
