import { type Routes } from "./define-route";

export type VideoParamList = {
  VideoAnalysis: { sessionId: string; stepId: string };
};

export const VIDEO_ROUTES: Partial<Routes<VideoParamList>> = {};
