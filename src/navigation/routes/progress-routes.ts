import { type Routes } from "./define-route";

export type ProgressParamList = {
  Comparison: { subjectId: string; beforeId?: string; afterId?: string };
};

export const PROGRESS_ROUTES: Partial<Routes<ProgressParamList>> = {};
