import { listSlots } from "../../../core/measure/slots";
import { type Session, sessionSchema } from "../../../core/model/session";
import type { TestType } from "../../../core/model/step";
import type { Storage } from "../../../core/storage/storage";
import { SESSIONS, type Table } from "../../../core/storage/tables";
import {
  getSeriesKey,
  listMeasurements,
  type MeasuredSession,
  type Measurement,
} from "../domain/measurements";

/** Bounds the search for a measure that earlier sessions of the same test all left out. */
const MAX_SEARCHED_SESSIONS = 20;

/** The JavaScript thread handles touches between two batches. */
const READ_BATCH_SIZE = 25;

/** A projection of the session records that skips the validation of photos and landmarks. */
const MEASURED_SESSIONS: Table<MeasuredSession> = {
  name: SESSIONS.name,
  schema: sessionSchema.pick({
    id: true,
    date: true,
    mode: true,
    visit: true,
    steps: true,
    metrics: true,
  }),
};

/** False when no session of `testType` can have a value for one of `seriesKeys`. */
function canContainSeries(testType: TestType, { steps }: Session, seriesKeys: Set<string>) {
  if (testType === "protocol" || steps.some((step) => step.testType === testType)) return true;
  return listSlots([{ id: testType, testType }]).some(({ measures, view }) =>
    measures.some((measure) => seriesKeys.has(getSeriesKey(measure, view))),
  );
}

/**
 * Returns, for each series of `session`, the latest earlier measurement in the same mode.
 * It reads only sessions that can hold a missing series, and stops once none is missing.
 */
export async function findPreviousMeasurements(
  storage: Storage,
  session: Session,
): Promise<Measurement[]> {
  const missingKeys = new Set(listMeasurements(session).map(({ seriesKey }) => seriesKey));
  const candidates = (await storage.sessions.listSummaries(session.subjectId)).filter(
    ({ id, status, mode, date }) =>
      id !== session.id &&
      status === "complete" &&
      mode === session.mode &&
      Date.parse(date) < Date.parse(session.date),
  );

  const measurements: Measurement[] = [];
  let readCount = 0;
  for (const { id, testType } of candidates) {
    if (missingKeys.size === 0 || readCount === MAX_SEARCHED_SESSIONS) break;
    if (!canContainSeries(testType, session, missingKeys)) continue;
    readCount++;
    const candidate = await storage.database.get(MEASURED_SESSIONS, id);
    for (const measurement of candidate ? listMeasurements(candidate) : []) {
      if (missingKeys.delete(measurement.seriesKey)) measurements.push(measurement);
    }
  }
  return measurements;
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
