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
 * `previous`. Also returns each angle's new metric key by its old one.
 */
function assignAngleIds(content: SurveyContent, previous: SurveyContent | undefined) {
  const comparableAngles = previous?.view === content.view ? previous.angles : [];
  const metricKeyMap = new Map<string, string>();
  const angles = content.angles.map((angle) => {
    const previousAngle = comparableAngles.find(({ id }) => id === angle.id);
    const id = previousAngle && hasSamePoints(angle, previousAngle) ? angle.id : createId();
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

/** Two surveys must not share an angle id, as they would if one session were kept twice. */
function omitTakenAngles(origin: SurveyContent, surveys: readonly Survey[]): SurveyContent {
  const takenIds = surveys.flatMap(({ angles }) => angles.map(({ id }) => id));
  return { ...origin, angles: origin.angles.filter(({ id }) => !takenIds.includes(id)) };
}

/**
 * Stores a survey and updates the protocols that include it. Sessions keep their snapshots.
 * A new survey continues the charts of the goniometer angles in `origin`.
 */
export function saveSurvey(
  { database }: Storage,
  content: SurveyContent,
  surveyId = createId(),
  origin?: SurveyContent,
): Promise<Survey> {
  return database.transact(async (transaction) => {
    const previous = origin
      ? omitTakenAngles(origin, await transaction.getAll(SURVEYS))
      : await transaction.get(SURVEYS, surveyId);
    const { angles, metricKeyMap } = assignAngleIds(content, previous);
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
