import * as z from "zod";
import { protocolSchema } from "../model/protocol";
import { sessionSchema } from "../model/session";
import { settingsSchema } from "../model/settings";
import { subjectSchema } from "../model/subject";
import { surveySchema } from "../model/survey";
import { sessionSummarySchema, subjectSummarySchema } from "./summaries";

/** A kind of record. Each record is stored under the key `<name>/<id>`. */
export interface Table<T> {
  readonly name: string;
  readonly schema: z.ZodType<T>;
  /** An unreadable derived record is rebuilt; any other is quarantined. */
  readonly isDerived?: boolean;
}

/** The id of the only record of `SETTINGS` and `SUBJECT_INDEX`. */
export const SINGLETON_ID = "main";

export const SETTINGS = { name: "settings", schema: settingsSchema };
export const SUBJECTS = { name: "subject", schema: subjectSchema };
export const SESSIONS = { name: "session", schema: sessionSchema };
export const SURVEYS = { name: "survey", schema: surveySchema };
export const PROTOCOLS = { name: "protocol", schema: protocolSchema };

export const SUBJECT_INDEX = {
  name: "subject-index",
  schema: z.array(subjectSummarySchema),
  isDerived: true,
};

/** Keyed by subject id, and ordered from newest to oldest. */
export const TIMELINES = {
  name: "timeline",
  schema: z.array(sessionSummarySchema),
  isDerived: true,
};

export const getRecordKey = (table: Pick<Table<unknown>, "name">, id: string) =>
  `${table.name}/${id}`;

export const QUARANTINE_PREFIX = "quarantine/";

/** Set once anything is quarantined, so that a launch need not list every key to find out. */
export const QUARANTINE_FLAG_KEY = "has-quarantine";
