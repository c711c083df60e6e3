import { TESTS } from "../../../core/measure/tests/catalog";
import type { Protocol } from "../../../core/model/protocol";
import type { SessionChoice } from "../../../core/model/settings";
import type { StepType } from "../../../core/model/step";
import type { Survey } from "../../../core/model/survey";
import { formatCount } from "../../../core/text/numbers";
import { planProtocol, planSingleTest, type SessionPlan } from "./create-session";

type TestSelection = Pick<SessionChoice, "testType" | "surveyId" | "protocolId">;

/** An entry of the list from which a new session's test is chosen. */
export interface TestOption {
  readonly selection: TestSelection;
  readonly name: string;
  readonly summary: string;
  createPlan(choice: SessionChoice): SessionPlan;
}

export function getSelectionKey({ testType, surveyId, protocolId }: TestSelection): string {
  return surveyId ?? protocolId ?? testType;
}

export const BUILT_IN_OPTIONS: readonly TestOption[] = (Object.keys(TESTS) as StepType[])
  .filter((testType) => testType !== "survey")
  .map((testType) => ({
    selection: { testType },
    name: TESTS[testType].name,
    summary: TESTS[testType].summary,
    createPlan: ({ motionKeys, sides }) =>
      planSingleTest(
        testType === "range_of_motion" ? { testType, motionKeys, sides } : { testType },
      ),
  }));

export function toSurveyOption(survey: Survey): TestOption {
  return {
    selection: { testType: "survey", surveyId: survey.id },
    name: survey.name,
    summary: `Survey of ${formatCount(survey.angles.length, "angle")}`,
    createPlan: () => planSingleTest({ testType: "survey", survey }),
  };
}

export function toProtocolOption(protocol: Protocol): TestOption {
  return {
    selection: { testType: "protocol", protocolId: protocol.id },
    name: protocol.name,
    summary: `Protocol of ${formatCount(protocol.steps.length, "step")}`,
    createPlan: () => planProtocol(protocol),
  };
}
