import { defineRoute, type Routes } from "./define-route";

export type EditorParamList = {
  Editor: { sessionId: string; photoId: string; tool?: "plumb" | "ruler" | "mask" };
};

export const EDITOR_ROUTES: Routes<EditorParamList> = {
  Editor: defineRoute(
    "sessions/:sessionId/photos/:photoId",
    async () => (await import("../../features/editor/screens/editor-screen")).EditorScreen,
  ),
};
