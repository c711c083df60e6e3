import type { LucideIcon } from "lucide-react-native";
import type { ComponentType } from "react";
import type { Shape } from "../../../core/drawing/shapes";
import type { Photo } from "../../../core/model/photo";
import type { CanvasCallbacks } from "../domain/canvas-input";
import type { CanvasPoint, PointMove } from "../domain/canvas-points";
import type { Editor } from "../hooks/use-editor";

export interface EditorProps {
  readonly editor: Editor;
}

/** A value that updates during a drag. */
export interface Readout {
  readonly name: string;
  readonly value: string;
  /** Its direction and flag, in words. */
  readonly detail?: string;
  /** The canvas points on which it depends. Absent when it depends on all of them. */
  readonly pointKeys?: readonly string[];
}

/** What a tool shows on the canvas, and how it responds there. */
export interface ToolCanvas extends CanvasCallbacks {
  readonly points: readonly CanvasPoint[];
  readonly readouts: readonly Readout[];
  createShapes(unitPx: number): Shape[];
}

export interface EditorTool {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly Panel: ComponentType<EditorProps>;
  /** Called when the user declares the tool done, before it closes. */
  acceptResult?(editor: Editor): void;
  /** Applies a drag or nudge to a draft of the photo, both to preview it and to store it. */
  applyMove?(draft: Photo, move: PointMove): void;
  /** `editor.photo` already includes `drag`. Without `onMove`, a move is stored by `applyMove`. */
  describeCanvas(editor: Editor, drag: PointMove | undefined): ToolCanvas;
}
