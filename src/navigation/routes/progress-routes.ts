import { defineRoute, type Routes } from "./define-route";

export type ProgressParamList = {
  Comparison: { subjectId: string; beforeId?: string; afterId?: string };
};

export const PROGRESS_ROUTES: Routes<ProgressParamList> = {
  Comparison: defineRoute(
    "people/:subjectId/compare",
    async () =>
      (await import("../../features/progress/screens/comparison-screen")).ComparisonScreen,
  ),
};
