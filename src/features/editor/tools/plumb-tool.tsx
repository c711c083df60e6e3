import Check from "lucide-react-native/icons/check";
import SeparatorVertical from "lucide-react-native/icons/separator-vertical";
import { formatValue } from "../../../core/measure/format";
import type { Photo } from "../../../core/model/photo";
import { updatePhoto } from "../../sessions/store/session-store";
import { PanelButton, ToolPanel } from "../components/tool-panel";
import { createPlumbShapes } from "../domain/editor-shapes";
import { listPlumbHandles, movePlumbHandle } from "../domain/plumb-handles";
import type { Editor } from "../hooks/use-editor";
import type { EditorProps, EditorTool } from "./types";

const MESSAGES: Readonly<Record<Photo["rollSource"], string>> = {
  unchecked:
    "Is the line truly vertical? If not, drag its ends along a door frame or a wall corner.",
  sensor: "The phone's level set this line. Drag its middle to move it, or an end to turn it.",
  user: "Tilts are measured from this line. Drag its middle to move it, or an end to turn it.",
};

/** Not an undo step, since nothing on the photo changes. */
function markRollChecked({ session, photo }: Editor): void {
  updatePhoto(session.id, photo.id, (draft) => {
    if (draft.rollSource === "unchecked") draft.rollSource = "user";
  });
}

function confirmPlumbLine(editor: Editor): void {
  markRollChecked(editor);
  editor.closeTool();
}

function PlumbPanel({ editor }: EditorProps) {
  const { rollDeg, rollSource } = editor.photo;
  const resetRoll = () =>
    editor.editPhoto((draft) => Object.assign(draft, { rollDeg: 0, rollSource: "user" }));
  return (
    <ToolPanel message={MESSAGES[rollSource]}>
      {!editor.isSingleTool && (
        <PanelButton
          variant="primary"
          icon={Check}
          label="Line is vertical"
          onPress={() => confirmPlumbLine(editor)}
        />
      )}
      {rollDeg !== 0 && <PanelButton label="Reset to 0°" onPress={resetRoll} />}
    </ToolPanel>
  );
}

export const PLUMB_TOOL: EditorTool = {
  label: "Plumb",
  icon: SeparatorVertical,
  Panel: PlumbPanel,
  acceptResult: markRollChecked,
  applyMove: movePlumbHandle,
  describeCanvas: (editor) => ({
    points: listPlumbHandles(editor.photo),
    readouts: [{ name: "Camera tilt", value: formatValue(Math.abs(editor.photo.rollDeg), "deg") }],
    createShapes: (unitPx) => createPlumbShapes(editor.photo, unitPx, "thin"),
    onConfirm: () => confirmPlumbLine(editor),
  }),
};
