import { type Routes } from "./define-route";

export type ExerciseParamList = {
  ExerciseDetail: { exerciseId: string };
  Routine: { subjectId: string };
  Guide: { topic?: "landmarks" | "stickers" };
};

export const EXERCISE_ROUTES: Partial<Routes<ExerciseParamList>> = {};
