import { type Routes } from "./define-route";

export type ReportParamList = {
  Results: { sessionId: string };
  ReportPreview: { sessionId: string };
  Branding: undefined;
};

export const REPORT_ROUTES: Partial<Routes<ReportParamList>> = {};
