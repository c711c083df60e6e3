import { evaluateMeasure } from "../../../core/measure/engine";
import { findLandmark, getLandmarkName, toCustomKey } from "../../../core/measure/landmarks";
import { defineSurveyMeasure, isReferenceKey } from "../../../core/measure/measures/survey-angles";
import type { Landmark, Photo } from "../../../core/model/photo";
import type { Session } from "../../../core/model/session";
import type { SurveyAngle } from "../../../core/model/survey";
import { listUsedKeys, POINT_ROLES, type PointRole } from "../../surveys/domain/survey-points";
import { createNumberedName } from "../../tools/domain/names";

// A goniometer session has one step, whose survey holds the angles, and one photo.

export function listAngles({ steps }: Session): SurveyAngle[] {
  return steps[0]?.survey?.angles ?? [];
}

export function createPointKey(takenKeys: readonly string[]): string {
  return toCustomKey(createNumberedName("Point", takenKeys.map(getLandmarkName)));
}

/** A three-point angle whose label and points differ from those of `angles`. */
export function createAngle(id: string, angles: readonly SurveyAngle[]): SurveyAngle {
  const takenKeys = listUsedKeys(angles);
  const p1 = createPointKey(takenKeys);
  const vertex = createPointKey([...takenKeys, p1]);
  const p2 = createPointKey([...takenKeys, p1, vertex]);
  const takenLabels = angles.map(({ label }) => label);
  return { id, label: createNumberedName("Angle", takenLabels), p1, vertex, p2 };
}

/** Returns undefined while a point is unplaced or lies on the vertex. */
export function evaluateAngle(angle: SurveyAngle, photo: Photo) {
  return evaluateMeasure(defineSurveyMeasure(angle), photo);
}

export function findUnplacedRole(
  angle: SurveyAngle,
  landmarks: readonly Landmark[],
): PointRole | undefined {
  return POINT_ROLES.find(
    (role) => !isReferenceKey(angle[role]) && !findLandmark(landmarks, angle[role]),
  );
}

// The functions below mutate an immer draft.

/** Also removes the landmarks that no angle uses. */
function setAngles(session: Session, angles: SurveyAngle[]): void {
  const survey = session.steps[0]?.survey;
  if (survey) survey.angles = angles;
  const usedKeys = listUsedKeys(angles);
  for (const photo of session.photos) {
    photo.landmarks = photo.landmarks.filter(({ key }) => usedKeys.includes(key));
  }
}

/** Adds `angle`, or replaces the angle that has its id. */
export function putAngle(session: Session, angle: SurveyAngle): void {
  const angles = listAngles(session).map((other) => (other.id === angle.id ? angle : other));
  setAngles(session, angles.includes(angle) ? angles : [...angles, angle]);
}

export function removeAngle(session: Session, angleId: string): void {
  const otherAngles = listAngles(session).filter(({ id }) => id !== angleId);
  setAngles(session, otherAngles);
}
