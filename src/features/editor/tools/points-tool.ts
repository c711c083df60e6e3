import Crosshair from "lucide-react-native/icons/crosshair";
import { createMeasureShapes } from "../../../core/drawing/measure-shapes";
import {
  describeDirection,
  formatFlag,
  formatResultValue,
  getMeasureTitle,
} from "../../../core/measure/format";
import { evaluateSlot, findNeutralPhoto } from "../../../core/measure/session-results";
import { listSideWarnings } from "../../../core/measure/side-warnings";
import { listVisibleLandmarks } from "../../../core/measure/slots";
import type { MeasureResult } from "../../../core/measure/types";
import type { Point } from "../../../core/model/primitives";
import { toLandmarkPoint } from "../domain/canvas-points";
import {
  createMarkerShapes,
  createOutlineShapes,
  createPlumbShapes,
} from "../domain/editor-shapes";
import {
  isOnMarker,
  listUnmatchedMarkers,
  setLandmark,
  snapToMarker,
} from "../domain/landmark-edits";
import { listEditableMasks } from "../domain/mask-edits";
import { getPointPrompt } from "../domain/point-prompt";
import type { Editor } from "../hooks/use-editor";
import { confirmPoint, placePoint, removePoint, reviewNextEstimate } from "./point-actions";
import { PointsPanel } from "./points-panel";
import type { EditorTool, Readout } from "./types";

function toReadout(result: MeasureResult): Readout {
  return {
    name: getMeasureTitle(result.measure),
    value: formatResultValue(result),
    detail: [describeDirection(result), formatFlag(result)].filter(Boolean).join(" · "),
    pointKeys: result.measure.landmarks,
  };
}

/** A tap moves the estimate being checked, picks an unmatched marker, or changes the selection. */
function handleTap(editor: Editor, position: Point | undefined, hitKey: string | undefined): void {
  const { photo, slot, state } = editor;
  const prompt = getPointPrompt(photo, slot, state);
  const isMarkerTap =
    position && isOnMarker(listUnmatchedMarkers(photo.markers, photo.landmarks), position);
  if (position && prompt?.action === "check" && (isMarkerTap || !hitKey || hitKey === prompt.key)) {
    editor.editPhoto((draft) => setLandmark(draft, prompt.key, position));
  } else if (isMarkerTap) {
    editor.updateState({ tappedMarker: position });
  } else if (hitKey || !prompt) {
    editor.updateState({ selectedKey: hitKey, reviewKey: hitKey });
  }
}

export const POINTS_TOOL: EditorTool = {
  label: "Points",
  icon: Crosshair,
  Panel: PointsPanel,
  applyMove: (draft, { key, position }) => setLandmark(draft, key, position),

  describeCanvas(editor) {
    const { photo, slot } = editor;
    const landmarks = listVisibleLandmarks(photo, slot);
    const hasSideWarning = listSideWarnings(photo, slot).length > 0;
    const results = hasSideWarning
      ? []
      : evaluateSlot(slot, photo, findNeutralPhoto(editor.session, slot));
    const prompt = getPointPrompt(photo, slot, editor.state);
    return {
      points: landmarks.map(toLandmarkPoint),
      readouts: results.map(toReadout),
      createShapes: (unitPx) => [
        ...createPlumbShapes(photo, unitPx, "dashed"),
        ...listEditableMasks(photo).flatMap((rect) => createOutlineShapes(rect, unitPx, "dashed")),
        ...results.flatMap((result) => createMeasureShapes(result, photo, unitPx)),
        ...listUnmatchedMarkers(photo.markers, photo.landmarks).flatMap((marker) =>
          createMarkerShapes(marker, unitPx),
        ),
      ],
      snapPosition(position, unitPx, draggedKey) {
        const others = landmarks.filter(({ key }) => key !== (draggedKey ?? prompt?.key));
        return snapToMarker(listUnmatchedMarkers(photo.markers, others), position, unitPx);
      },
      onPlace:
        prompt?.action === "place"
          ? (position) => placePoint(editor, prompt.key, position)
          : undefined,
      onSelect: (key, position) => handleTap(editor, position, key),
      onTapBackground: (position) => handleTap(editor, position, undefined),
      onConfirm: () => (prompt ? confirmPoint(editor, prompt.key) : reviewNextEstimate(editor)),
      onRemove: (key) => removePoint(editor, key),
    };
  },
};
