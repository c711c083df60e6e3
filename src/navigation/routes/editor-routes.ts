import { type Routes } from "./define-route";

export type EditorParamList = {
  Editor: { sessionId: string; photoId: string; tool?: "mask" };
};

export const EDITOR_ROUTES: Partial<Routes<EditorParamList>> = {};
