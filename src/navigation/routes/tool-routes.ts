import { type Routes } from "./define-route";

export type ToolParamList = {
  Goniometer: { sessionId: string; photoId: string };
  SurveyEdit: { surveyId?: string };
  ProtocolEdit: { protocolId?: string };
  ProtocolRun: { sessionId: string };
  DataExport: { subjectId?: string; sessionId?: string };
};

export const TOOL_ROUTES: Partial<Routes<ToolParamList>> = {};
