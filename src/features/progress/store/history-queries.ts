import { TESTS } from "../../../core/measure/tests/catalog";
import { type Session, sessionSchema } from "../../../core/model/session";
import type { Storage } from "../../../core/storage/storage";
import type { SessionSummary } from "../../../core/storage/summaries";
import { SESSIONS, type Table } from "../../../core/storage/tables";
import { listMeasurements, type MeasuredSession, type Measurement } from "../domain/measurements";

/** Bounds the search for a measure that earlier sessions of the same test all left out. */
const MAX_SEARCHED_SESSIONS = 20;

/** The JavaScript thread handles touches between two batches. */
const READ_BATCH_SIZE = 25;

const AUTOMATION_LEVELS = { manual: 0, auto: 1, green: 2 };

/** A projection of the session records that skips the validation of photos and landmarks. */
const MEASURED_SESSIONS: Table<MeasuredSession> = {
  name: SESSIONS.name,
  schema: sessionSchema.pick({
    id: true,
    date: true,
    visit: true,
    steps: true,
    metrics: true,
  }),
};

/** False when `summary` shows that its session has nothing to compare `measurement` with. */
function canBeComparable({ testType, mode }: SessionSummary, measurement: Measurement): boolean {
  // A session has the least automatic mode of its photos.
  if (AUTOMATION_LEVELS[mode] > AUTOMATION_LEVELS[measurement.mode]) return false;
  if (testType === "protocol") return true;
  if (measurement.session.steps.some((step) => step.testType === testType)) return true;
  return TESTS[testType]
    .listSlots({ id: testType, testType })
    .some(({ measures }) => measures.includes(measurement.measure));
}

const isComparable = (a: Measurement, b: Measurement) =>
  a.seriesKey === b.seriesKey && a.mode === b.mode;

/**
 * Returns, for each series of `session`, the latest earlier measurement in the same mode.
 * It reads only sessions that can hold a missing series, and stops once none is missing.
 */
export async function findPreviousMeasurements(
  storage: Storage,
  session: Session,
): Promise<Measurement[]> {
  let unmatched = listMeasurements(session);
  const candidates = (await storage.sessions.listSummaries(session.subjectId)).filter(
    ({ id, status, date }) =>
      id !== session.id && status === "complete" && Date.parse(date) < Date.parse(session.date),
  );

  const matches: Measurement[] = [];
  let readCount = 0;
  for (const summary of candidates) {
    if (unmatched.length === 0 || readCount === MAX_SEARCHED_SESSIONS) break;
    if (!unmatched.some((measurement) => canBeComparable(summary, measurement))) continue;
    readCount++;
    const candidate = await storage.database.get(MEASURED_SESSIONS, summary.id);
    for (const earlier of candidate ? listMeasurements(candidate) : []) {
      const remaining = unmatched.filter((measurement) => !isComparable(earlier, measurement));
      if (remaining.length < unmatched.length) matches.push(earlier);
      unmatched = remaining;
    }
  }
  return matches;
}

/** Returns every measurement of the subject's saved sessions, from oldest to newest. */
export async function loadMeasurements(storage: Storage, subjectId: string) {
  const sessionIds = (await storage.sessions.listSummaries(subjectId))
    .filter(({ status }) => status === "complete")
    .map(({ id }) => id)
    .reverse();

  const measurements: Measurement[] = [];
  for (let start = 0; start < sessionIds.length; start += READ_BATCH_SIZE) {
    const batchIds = sessionIds.slice(start, start + READ_BATCH_SIZE);
    const sessions = await storage.database.getMany(MEASURED_SESSIONS, batchIds);
    measurements.push(...sessions.flatMap(listMeasurements));
  }
  return measurements;
}
