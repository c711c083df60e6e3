import { type RefObject, useState } from "react";
import type { PhotoSlot } from "../../../core/measure/types";
import type { Photo } from "../../../core/model/photo";
import type { Point, Rect } from "../../../core/model/primitives";
import type { Session } from "../../../core/model/session";
import type { Subject } from "../../../core/model/subject";
import type { CanvasHandle } from "../components/point-canvas";
import { usePhotoEdits } from "./use-photo-edits";

export type ToolId = "points" | "plumb" | "ruler" | "mask" | "photo";

export interface EditorTarget {
  readonly session: Session;
  readonly subject: Subject;
  readonly photo: Photo;
  readonly slot: PhotoSlot;
}

/** A line whose ends are being tapped. With both ends, it waits for its length. */
export interface PendingLine {
  readonly kind: "height" | "reference" | "ruler";
  readonly a?: Point;
  readonly b?: Point;
}

/** What the user is doing. None of it is stored, and choosing a tool resets the rest. */
interface EditorState {
  readonly toolId: ToolId;
  /** The canvas point that the nudge buttons move. */
  readonly selectedKey?: string;
  /** The placed landmark that the panel shows for checking. */
  readonly reviewKey?: string;
  /** Landmarks that the user chose to place, ahead of the required ones. */
  readonly requestedKeys?: readonly string[];
  readonly pendingLine?: PendingLine;
  readonly cropRect?: Rect;
}

/** The state and actions that the editor's tools share. */
export function useEditor(target: EditorTarget, initialToolId: ToolId, canvasRef: RefObject<CanvasHandle | null>) {
  const [state, setState] = useState<EditorState>({ toolId: initialToolId });
  const zoomToFit = () => canvasRef.current?.zoomToFit();
  return {
    ...target,
    ...usePhotoEdits(target.session.id, target.photo.id),
    state,
    zoomToFit,
    zoomToPoint: (point: Point) => canvasRef.current?.zoomToPoint(point),
    updateState: (changes: Partial<EditorState>) =>
      setState((current) => ({ ...current, ...changes })),
    selectTool(toolId: ToolId) {
      setState({ toolId });
      zoomToFit();
    },
  };
}

export type Editor = ReturnType<typeof useEditor>;
