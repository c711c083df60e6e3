import Crop from "lucide-react-native/icons/crop";
import { useState } from "react";
import { ConfirmDialog } from "../../../components/confirm-dialog";
import { containsPoint } from "../../../core/measure/geometry";
import { listVisibleLandmarks } from "../../../core/measure/slots";
import type { Photo } from "../../../core/model/photo";
import type { Rect } from "../../../core/model/primitives";
import { formatCount } from "../../../core/text/numbers";
import { removeSlotPhoto } from "../../sessions/domain/session-edits";
import { useSessionFlow } from "../../sessions/hooks/use-session-flow";
import { updateSession } from "../../sessions/store/session-store";
import { PanelButton, ToolPanel } from "../components/tool-panel";
import type { PointMove } from "../domain/canvas-points";
import { createCropShapes } from "../domain/editor-shapes";
import { switchCameraEnd } from "../domain/orientation";
import { fitRectInImage, listRectHandles, moveRectHandle } from "../domain/rect-handles";
import { usePhotoTransforms } from "../hooks/use-photo-transforms";
import type { EditorProps, EditorTool } from "./types";

/** Inset far enough that no corner lies under the canvas buttons. */
function createInitialCrop({ widthPx, heightPx }: Photo): Rect {
  const rect = { x: widthPx * 0.18, y: heightPx * 0.03, w: widthPx * 0.64, h: heightPx * 0.94 };
  return fitRectInImage(rect, widthPx, heightPx);
}

function CropPanel({ editor, cropRect }: EditorProps & { readonly cropRect: Rect }) {
  const { cropPhoto, isRunning, errorMessage } = usePhotoTransforms(editor);
  const outsideCount = listVisibleLandmarks(editor.photo, editor.slot).filter(
    (landmark) => !containsPoint(cropRect, landmark),
  ).length;
  const advice =
    outsideCount > 0
      ? `This removes ${formatCount(outsideCount, "point")} outside the frame.`
      : "Drag the corners to frame the person.";
  return (
    <ToolPanel message={`${advice} A crop cannot be undone.`} errorMessage={errorMessage}>
      <PanelButton
        variant="primary"
        label="Apply crop"
        loading={isRunning}
        onPress={() => cropPhoto(cropRect)}
      />
      <PanelButton
        label="Cancel"
        disabled={isRunning}
        onPress={() => editor.updateState({ cropRect: undefined })}
      />
    </ToolPanel>
  );
}

function describePhoto({ view, cameraEnd }: Photo): string {
  if (view !== "bend") {
    return "Crop out the room, or flip a mirrored selfie so that left and right are true.";
  }
  return `The camera is ${cameraEnd === "head" ? "at the person's head" : "behind the person"}, which decides left and right.`;
}

function PhotoPanel({ editor }: EditorProps) {
  const { session, photo, slot, state } = editor;
  const { retakePhoto, continueSession } = useSessionFlow();
  const { flipPhoto, isRunning, errorMessage } = usePhotoTransforms(editor);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  if (state.cropRect) return <CropPanel editor={editor} cropRect={state.cropRect} />;

  function deletePhoto() {
    updateSession(session.id, (draft) => removeSlotPhoto(draft, slot.id));
    continueSession(session.id, slot.id);
  }

  return (
    <>
      <ToolPanel message={describePhoto(photo)} errorMessage={errorMessage}>
        {photo.view === "bend" && (
          <PanelButton
            label="Other end"
            accessibleName="Camera at the other end"
            onPress={() => editor.editPhoto((draft) => switchCameraEnd(draft, slot))}
          />
        )}
        <PanelButton
          label="Crop"
          disabled={!photo.uri || isRunning}
          onPress={() => editor.updateState({ cropRect: createInitialCrop(photo) })}
        />
        <PanelButton label="Flip" disabled={!photo.uri} loading={isRunning} onPress={flipPhoto} />
        <PanelButton label="Retake" onPress={() => retakePhoto(session.id, slot.id)} />
        <PanelButton variant="danger" label="Delete" onPress={() => setIsConfirmingDelete(true)} />
      </ToolPanel>
      {isConfirmingDelete && (
        <ConfirmDialog
          title="Delete this photo?"
          message="Its points and measurements are deleted with it."
          confirmLabel="Delete photo"
          onConfirm={deletePhoto}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}

export const PHOTO_TOOL: EditorTool = {
  label: "Photo",
  icon: Crop,
  Panel: PhotoPanel,

  describeCanvas({ photo, state: { cropRect }, updateState }, drag) {
    if (!cropRect) return { points: [], readouts: [], createShapes: () => [] };
    const moveCrop = ({ key, position }: PointMove) =>
      fitRectInImage(moveRectHandle(cropRect, key, position), photo.widthPx, photo.heightPx);
    const liveRect = drag ? moveCrop(drag) : cropRect;
    return {
      points: listRectHandles(liveRect, "crop", "Crop"),
      readouts: [],
      createShapes: (unitPx) => createCropShapes(photo, liveRect, unitPx),
      onMove: (move) => updateState({ cropRect: moveCrop(move), selectedKey: move.key }),
    };
  },
};
