import { toCustomKey } from "../../../core/measure/landmarks";
import { isReferenceKey } from "../../../core/measure/measures/survey-angles";
import type { Session } from "../../../core/model/session";
import type { SurveyAngle } from "../../../core/model/survey";
import type { SurveyContent } from "./survey-form";
import { POINT_ROLE_LABELS, type PointRole } from "./survey-points";

/** The goniometer only numbers its points; "Elbow: vertex" says where to tap at the next visit. */
function namePoints(angle: SurveyAngle): SurveyAngle {
  const createKey = (role: PointRole) =>
    isReferenceKey(angle[role])
      ? angle[role]
      : toCustomKey(`${angle.label}: ${POINT_ROLE_LABELS[role].toLowerCase()}`);
  return { ...angle, p1: createKey("p1"), vertex: createKey("vertex"), p2: createKey("p2") };
}

/** An unnamed survey of the angles of a goniometer session. */
export function createSurveyFromSession({ steps }: Pick<Session, "steps">): SurveyContent {
  const angles = steps.flatMap(({ survey }) => survey?.angles ?? []);
  return { name: "", view: "custom", angles: angles.map(namePoints) };
}
