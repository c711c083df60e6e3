import { useNavigation } from "@react-navigation/native";
import { type RefObject, useState } from "react";
import type { PhotoSlot } from "../../../core/measure/types";
import type { Photo } from "../../../core/model/photo";
import type { Point, Rect } from "../../../core/model/primitives";
import type { Session } from "../../../core/model/session";
import type { Subject } from "../../../core/model/subject";
import { useSetting } from "../../settings/store/settings-store";
import type { CanvasHandle } from "../components/point-canvas";
import type { PointSelection } from "../domain/point-prompt";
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
interface EditorState extends PointSelection {
  readonly toolId: ToolId;
  /** The canvas point that the nudge buttons move. */
  readonly selectedKey?: string;
  /** The measuring point of an unmatched marker that is waiting for its landmark. */
  readonly tappedMarker?: Point;
  readonly pendingLine?: PendingLine;
  readonly cropRect?: Rect;
}

/**
 * The state and actions that the editor's tools share. With `singleToolId`, the editor shows only
 * that tool and goes back when it is finished.
 */
export function useEditor(
  target: EditorTarget,
  singleToolId: ToolId | undefined,
  canvasRef: RefObject<CanvasHandle | null>,
) {
  const navigation = useNavigation();
  const [state, setState] = useState<EditorState>({
    toolId: singleToolId ?? (target.photo.rollSource === "unchecked" ? "plumb" : "points"),
  });
  const zoomToFit = () => canvasRef.current?.zoomToFit();

  function selectTool(toolId: ToolId) {
    setState({ toolId });
    zoomToFit();
  }

  return {
    ...target,
    ...usePhotoEdits(target.session.id, target.photo.id),
    units: useSetting("units"),
    isSingleTool: singleToolId !== undefined,
    state,
    updateState: (changes: Partial<EditorState>) =>
      setState((current) => ({ ...current, ...changes })),
    selectTool,
    closeTool: () => (singleToolId ? navigation.goBack() : selectTool("points")),
    zoomToFit,
    zoomToPoint: (point: Point) => canvasRef.current?.zoomToPoint(point),
  };
}

export type Editor = ReturnType<typeof useEditor>;
