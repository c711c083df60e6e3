import { createId } from "../../../core/ids";
import { getAngleMetricKey } from "../../../core/measure/measures/survey-angles";
import type { Protocol } from "../../../core/model/protocol";
import type { Survey, SurveyAngle } from "../../../core/model/survey";
import type { Storage } from "../../../core/storage/storage";
import { PROTOCOLS, SURVEYS } from "../../../core/storage/tables";
import { getTimestamp } from "../../../core/text/dates";
import type { SurveyContent } from "./survey-form";

function hasSamePoints(a: SurveyAngle, b: SurveyAngle): boolean {
  const hasSameEnds = (a.p1 === b.p1 && a.p2 === b.p2) || (a.p1 === b.p2 && a.p2 === b.p1);
  return a.vertex === b.vertex && hasSameEnds;
}

/**
 * Charts join values by angle id, so an angle keeps its id only while it measures what it did in
 * `stored`. Also returns each angle's new metric key by its old one.
 */
function assignAngleIds(content: SurveyContent, stored: Survey | undefined) {
  const comparableAngles = stored?.view === content.view ? stored.angles : [];
  const metricKeyMap = new Map<string, string>();
  const angles = content.angles.map((angle) => {
    const storedAngle = comparableAngles.find(({ id }) => id === angle.id);
    const id = storedAngle && hasSamePoints(angle, storedAngle) ? angle.id : createId();
    metricKeyMap.set(getAngleMetricKey(angle), getAngleMetricKey({ id }));
    return { ...angle, id };
  });
  return { angles, metricKeyMap };
}

function replaceSurvey(protocol: Protocol, survey: Survey, metricKeyMap: Map<string, string>) {
  return {
    ...protocol,
    steps: protocol.steps.map((step) =>
      step.survey?.id === survey.id ? { ...step, survey } : step,
    ),
    conclusionRules: protocol.conclusionRules.map((rule) => ({
      ...rule,
      metricKey: metricKeyMap.get(rule.metricKey) ?? rule.metricKey,
    })),
    updatedAt: survey.updatedAt,
  };
}

/** Stores a survey and updates the protocols that include it. Sessions keep their snapshots. */
export function saveSurvey(
  { database }: Storage,
  content: SurveyContent,
  surveyId = createId(),
): Promise<Survey> {
  return database.transact(async (transaction) => {
    const stored = await transaction.get(SURVEYS, surveyId);
    const { angles, metricKeyMap } = assignAngleIds(content, stored);
    const survey = { ...content, id: surveyId, angles, updatedAt: getTimestamp() };
    transaction.put(SURVEYS, surveyId, survey);
    for (const protocol of await transaction.getAll(PROTOCOLS)) {
      if (protocol.steps.some((step) => step.survey?.id === surveyId)) {
        transaction.put(PROTOCOLS, protocol.id, replaceSurvey(protocol, survey, metricKeyMap));
      }
    }
    return survey;
  });
}
