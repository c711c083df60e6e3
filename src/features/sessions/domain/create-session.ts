import { createId } from "../../../core/ids";
import { TESTS } from "../../../core/measure/tests/catalog";
import type { Mode } from "../../../core/model/primitives";
import type { Protocol } from "../../../core/model/protocol";
import type { Session } from "../../../core/model/session";
import type { Step } from "../../../core/model/step";
import { getTimestamp } from "../../../core/text/dates";

/** The part of a session that says what is examined. */
export type SessionPlan = Pick<Session, "testType" | "steps" | "protocol">;

export function planSingleTest(step: Omit<Step, "id">): SessionPlan {
  // A goniometer session collects its angles in a survey of its own.
  const survey: Step["survey"] =
    step.testType === "goniometer"
      ? {
          id: createId(),
          name: TESTS.goniometer.name,
          view: "custom",
          angles: [],
          updatedAt: getTimestamp(),
        }
      : step.survey;
  return { testType: step.testType, steps: [{ ...step, id: createId(), survey }] };
}

export function planProtocol({ id, name, steps, conclusionRules }: Protocol): SessionPlan {
  return { testType: "protocol", steps, protocol: { id, name, conclusionRules } };
}

export function createSession(subjectId: string, plan: SessionPlan, mode: Mode): Session {
  const date = getTimestamp();
  return {
    ...plan,
    id: createId(),
    subjectId,
    date,
    mode,
    status: "draft",
    skippedTaskIds: [],
    photos: [],
    videos: [],
    metrics: [],
    conclusion: "",
    ruleTexts: [],
    visit: { examiner: "", painArea: "", tags: [] },
    handoutExerciseIds: [],
    updatedAt: date,
  };
}
