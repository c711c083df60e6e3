import { defineRoute, type Routes } from "./define-route";

export type ExerciseParamList = {
  ExerciseDetail: { exerciseId: string };
  Routine: { subjectId: string };
  Guide: { topic?: "landmarks" | "stickers" };
};

export const EXERCISE_ROUTES: Routes<ExerciseParamList> = {
  ExerciseDetail: defineRoute(
    "exercises/:exerciseId",
    async () =>
      (await import("../../features/exercises/screens/exercise-detail-screen"))
        .ExerciseDetailScreen,
  ),
  Routine: defineRoute(
    "people/:subjectId/routine",
    async () => (await import("../../features/exercises/screens/routine-screen")).RoutineScreen,
  ),
  Guide: defineRoute(
    "guide",
    async () => (await import("../../features/guide/screens/guide-screen")).GuideScreen,
  ),
};
