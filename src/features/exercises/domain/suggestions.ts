import { getFlagSeverity } from "../../../core/measure/flags";
import { BEND_ROTATION, RIB_HUMP } from "../../../core/measure/measures/levels";
import { evaluateSession } from "../../../core/measure/session-results";
import type { MeasureResult } from "../../../core/measure/types";
import type { Session } from "../../../core/model/session";
import type { Subject } from "../../../core/model/subject";
import { FINDING_EXERCISES } from "./finding-exercises";

const MAX_SUGGESTION_COUNT = 5;
const ADULT_AGE = 18;

export interface Suggestions {
  /** True when the bend test calls for a doctor. There are then no exercises. */
  readonly needsDoctor: boolean;
  /** The title of the finding that each exercise is for, by exercise id, in order of priority. */
  readonly reasons: ReadonlyMap<string, string>;
}

/** A birth year leaves the age uncertain by a year, so the year of turning 18 counts as a child's. */
function isPossiblyChild({ birthYear }: Pick<Subject, "birthYear">, date: string): boolean {
  return birthYear !== undefined && new Date(date).getFullYear() - birthYear <= ADULT_AGE;
}

function listCandidates(result: MeasureResult) {
  const { measure, value, finding } = result.grading ?? result;
  if (!finding || !measure.bands) return [];
  const direction = value < measure.bands.normal[0] ? "low" : "high";
  const exerciseIds = FINDING_EXERCISES[measure.key]?.[direction] ?? [];
  const severity = getFlagSeverity(result.flag);
  return exerciseIds.map((exerciseId, rank) => ({
    exerciseId,
    rank,
    severity,
    reason: finding.title,
  }));
}

/** Every finding gets its first exercise, worst finding first, before any gets its second. */
export function suggestExercises(
  session: Session,
  subject: Pick<Subject, "birthYear">,
): Suggestions {
  const results = evaluateSession(session).flatMap((slotResults) => slotResults.results);
  const referralFlag = isPossiblyChild(subject, session.date) ? "mild" : "marked";
  const needsDoctor = results
    .filter(({ measure }) => measure === BEND_ROTATION || measure === RIB_HUMP)
    .some(({ flag }) => getFlagSeverity(flag) >= getFlagSeverity(referralFlag));
  const reasons = new Map<string, string>();
  if (needsDoctor) return { needsDoctor, reasons };

  const candidates = results
    .flatMap(listCandidates)
    .sort((a, b) => a.rank - b.rank || b.severity - a.severity);
  for (const { exerciseId, reason } of candidates) {
    if (reasons.size < MAX_SUGGESTION_COUNT && !reasons.has(exerciseId)) {
      reasons.set(exerciseId, reason);
    }
  }
  return { needsDoctor, reasons };
}
