import { defineRoute, type Routes } from "./define-route";

export type ToolParamList = {
  Goniometer: { sessionId: string; photoId: string };
  SurveyEdit: { surveyId?: string; copyOfId?: string; sessionId?: string };
  ProtocolEdit: { protocolId?: string; copyOfId?: string };
  ProtocolRun: { sessionId: string };
  DataExport: { subjectId?: string; sessionId?: string };
};

export const TOOL_ROUTES: Routes<ToolParamList> = {
  Goniometer: defineRoute(
    "sessions/:sessionId/goniometer/:photoId",
    async () =>
      (await import("../../features/goniometer/screens/goniometer-screen")).GoniometerScreen,
  ),
  SurveyEdit: defineRoute(
    "edit-survey/:surveyId?",
    async () =>
      (await import("../../features/surveys/screens/survey-edit-screen")).SurveyEditScreen,
  ),
  ProtocolEdit: defineRoute(
    "edit-protocol/:protocolId?",
    async () =>
      (await import("../../features/protocols/screens/protocol-edit-screen")).ProtocolEditScreen,
  ),
  ProtocolRun: defineRoute(
    "sessions/:sessionId/steps",
    async () =>
      (await import("../../features/protocols/screens/protocol-run-screen")).ProtocolRunScreen,
  ),
  DataExport: defineRoute(
    "export/:subjectId?/:sessionId?",
    async () =>
      (await import("../../features/data-export/screens/data-export-screen")).DataExportScreen,
  ),
};
