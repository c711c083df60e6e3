import type { BodyArea } from "../../../core/model/primitives";
import { BACK_EXERCISES } from "./catalog/back";
import { CORE_EXERCISES } from "./catalog/core";
import { FEET_EXERCISES } from "./catalog/feet";
import { LEGS_EXERCISES } from "./catalog/legs";
import { NECK_EXERCISES } from "./catalog/neck";
import { SHOULDERS_EXERCISES } from "./catalog/shoulders";
import type { Exercise } from "./exercise";

export const EXERCISES: readonly Exercise[] = [
  ...NECK_EXERCISES,
  ...SHOULDERS_EXERCISES,
  ...BACK_EXERCISES,
  ...CORE_EXERCISES,
  ...LEGS_EXERCISES,
  ...FEET_EXERCISES,
];

export function findExercise(exerciseId: string): Exercise | undefined {
  return EXERCISES.find(({ id }) => id === exerciseId);
}

/** Omits unknown ids, which a backup from a later version can hold. */
export function listExercises(exerciseIds: readonly string[]): Exercise[] {
  return exerciseIds.flatMap((exerciseId) => findExercise(exerciseId) ?? []);
}

export type AreaChoice = BodyArea | "all";

export function filterExercises(area: AreaChoice): Exercise[] {
  return EXERCISES.filter((exercise) => area === "all" || exercise.area === area);
}
