import type { ToolId } from "../hooks/use-editor";
import { MASK_TOOL } from "./mask-tool";
import { PHOTO_TOOL } from "./photo-tool";
import { PLUMB_TOOL } from "./plumb-tool";
import { POINTS_TOOL } from "./points-tool";
import { RULER_TOOL } from "./ruler-tool";
import type { EditorTool } from "./types";

export const EDITOR_TOOLS: Readonly<Record<ToolId, EditorTool>> = {
  points: POINTS_TOOL,
  plumb: PLUMB_TOOL,
  ruler: RULER_TOOL,
  mask: MASK_TOOL,
  photo: PHOTO_TOOL,
};

export const TOOL_IDS = Object.keys(EDITOR_TOOLS) as ToolId[];
