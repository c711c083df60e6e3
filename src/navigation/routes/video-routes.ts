import { defineRoute, type Routes } from "./define-route";

export type VideoParamList = {
  VideoAnalysis: { sessionId: string; stepId: string };
  VideoResult: { sessionId: string; stepId: string };
};

export const VIDEO_ROUTES: Routes<VideoParamList> = {
  VideoAnalysis: defineRoute(
    "sessions/:sessionId/videos/:stepId",
    async () =>
      (await import("../../features/video/screens/video-analysis-screen")).VideoAnalysisScreen,
  ),
  VideoResult: defineRoute(
    "sessions/:sessionId/videos/:stepId/result",
    async () =>
      (await import("../../features/video/screens/video-result-screen")).VideoResultScreen,
  ),
};
