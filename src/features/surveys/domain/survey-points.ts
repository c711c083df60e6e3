import { VIEW_LABELS } from "../../../core/measure/format";
import { VIEW_LANDMARKS } from "../../../core/measure/landmark-catalog";
import { getLandmarkName, isCustomKey, toCustomKey } from "../../../core/measure/landmarks";
import { REFERENCE_NAMES } from "../../../core/measure/measures/survey-angles";
import type { PhotoView } from "../../../core/model/primitives";
import type { SurveyAngle } from "../../../core/model/survey";
import { toSearchKey } from "../../../core/text/strings";

/** The points of an angle, in the order in which they are picked or placed. */
export const POINT_ROLES = ["p1", "vertex", "p2"] as const;
export type PointRole = (typeof POINT_ROLES)[number];
export type AnglePoints = Pick<SurveyAngle, PointRole>;

export const POINT_ROLE_LABELS: Readonly<Record<PointRole, string>> = {
  p1: "First end",
  vertex: "Vertex",
  p2: "Second end",
};

export const SURVEY_VIEW_LABELS = { ...VIEW_LABELS, custom: "Own pose" };

export function getPointName(key: string): string {
  return REFERENCE_NAMES[key] ?? getLandmarkName(key);
}

export function listUsedKeys(angles: readonly AnglePoints[]): string[] {
  return angles.flatMap((angle) => POINT_ROLES.map((role) => angle[role]));
}

/** The custom points that `angles` already use, followed by the landmarks of `view`. */
export function listPointKeys(view: PhotoView, angles: readonly AnglePoints[]): string[] {
  return [...new Set(listUsedKeys(angles).filter(isCustomKey)), ...VIEW_LANDMARKS[view]];
}

/** Returns the one of `knownKeys` that is called `name`, or else a new custom key. */
export function resolvePointKey(name: string, knownKeys: readonly string[]): string {
  const knownKey = knownKeys.find((key) => toSearchKey(getPointName(key)) === toSearchKey(name));
  return knownKey ?? toCustomKey(name);
}
