import { defineRoute, type Routes } from "./define-route";

export type MainParamList = {
  SubjectEdit: { subjectId?: string };
  SubjectDetail: { subjectId: string };
  NewSession: { subjectId: string };
  Capture: { sessionId: string; slotId: string };
  Paywall: undefined;
};

export const MAIN_ROUTES: Routes<MainParamList> = {
  SubjectEdit: defineRoute(
    "edit-person/:subjectId?",
    async () =>
      (await import("../../features/subjects/screens/subject-edit-screen")).SubjectEditScreen,
  ),
  SubjectDetail: defineRoute(
    "people/:subjectId",
    async () =>
      (await import("../../features/subjects/screens/subject-detail-screen")).SubjectDetailScreen,
  ),
  NewSession: defineRoute(
    "people/:subjectId/assess",
    async () =>
      (await import("../../features/sessions/screens/new-session-screen")).NewSessionScreen,
  ),
  Capture: defineRoute(
    "sessions/:sessionId/capture/:slotId",
    async () => (await import("../../features/capture/screens/capture-screen")).CaptureScreen,
  ),
  Paywall: defineRoute(
    "pro",
    async () => (await import("../../features/subscription/screens/paywall-screen")).PaywallScreen,
  ),
};
