import { defineRoute, type Routes } from "./define-route";

export type ReportParamList = {
  Results: { sessionId: string };
  ReportPreview: { sessionId: string };
  Branding: undefined;
};

export const REPORT_ROUTES: Routes<ReportParamList> = {
  Results: defineRoute(
    "sessions/:sessionId",
    async () => (await import("../../features/results/screens/results-screen")).ResultsScreen,
  ),
  ReportPreview: defineRoute(
    "sessions/:sessionId/report",
    async () =>
      (await import("../../features/reports/screens/report-preview-screen")).ReportPreviewScreen,
  ),
  Branding: defineRoute(
    "branding",
    async () => (await import("../../features/reports/screens/branding-screen")).BrandingScreen,
  ),
};
