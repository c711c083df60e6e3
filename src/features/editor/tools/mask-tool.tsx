import Check from "lucide-react-native/icons/check";
import ScanFace from "lucide-react-native/icons/scan-face";
import Trash from "lucide-react-native/icons/trash";
import { Chip } from "../../../components/chips";
import { IconButton } from "../../../components/icon-button";
import { decideMasks } from "../../../core/measure/masks";
import type { Photo } from "../../../core/model/photo";
import { PanelButton, ToolPanel } from "../components/tool-panel";
import { toHandleKey } from "../domain/canvas-points";
import { createOutlineShapes } from "../domain/editor-shapes";
import {
  addMask,
  listEditableMasks,
  listMaskHandles,
  moveMaskHandle,
  removeMask,
} from "../domain/mask-edits";
import type { Editor } from "../hooks/use-editor";
import type { EditorProps, EditorTool } from "./types";

function describeMasks(photo: Photo): string {
  if (!photo.maskEnabled) return "The mask is off, so the face will show in exports.";
  const masks = decideMasks(photo);
  if (!masks) return "No face has been found. Add a mask, or confirm that no face shows.";
  if (masks.length === 0) return "No face shows, so exports cover nothing.";
  return "Exports cover what is outlined. Drag a mask to move it, or a corner to resize it.";
}

function removeSelectedMask(editor: Editor, handleKey: string): void {
  editor.editPhoto((draft) => removeMask(draft, handleKey));
  editor.updateState({ selectedKey: undefined });
}

function MaskButtons({ editor }: EditorProps) {
  const { photo, editPhoto } = editor;
  const selectedHandle = listMaskHandles(photo).find(({ key }) => key === editor.state.selectedKey);

  function addAndSelectMask() {
    editPhoto(addMask);
    editor.updateState({ selectedKey: toHandleKey(listEditableMasks(photo).length, "centre") });
  }

  return (
    <>
      <PanelButton label="Add mask" onPress={addAndSelectMask} />
      {selectedHandle && (
        <IconButton
          icon={Trash}
          label="Remove mask"
          onPress={() => removeSelectedMask(editor, selectedHandle.key)}
        />
      )}
      {!decideMasks(photo) && (
        <PanelButton
          label="No face shows"
          onPress={() => editPhoto((draft) => (draft.maskRects = []))}
        />
      )}
      {photo.maskRects && (
        <PanelButton
          label="Reset"
          onPress={() => editPhoto((draft) => (draft.maskRects = undefined))}
        />
      )}
    </>
  );
}

function MaskPanel({ editor }: EditorProps) {
  const { photo, editPhoto } = editor;
  if (photo.maskFixed) {
    return (
      <ToolPanel message="This photo came from a backup, so its mask is part of the picture and cannot be changed." />
    );
  }
  return (
    <ToolPanel message={describeMasks(photo)}>
      <Chip
        label="Hide face"
        icon={photo.maskEnabled ? Check : undefined}
        checked={photo.maskEnabled}
        onPress={() => editPhoto((draft) => (draft.maskEnabled = !draft.maskEnabled))}
      />
      {photo.maskEnabled && <MaskButtons editor={editor} />}
    </ToolPanel>
  );
}

export const MASK_TOOL: EditorTool = {
  label: "Mask",
  icon: ScanFace,
  Panel: MaskPanel,
  applyMove: moveMaskHandle,
  describeCanvas: (editor) => ({
    points: listMaskHandles(editor.photo),
    readouts: [],
    createShapes: (unitPx) =>
      listEditableMasks(editor.photo).flatMap((rect) => createOutlineShapes(rect, unitPx, "solid")),
    onRemove: (key) => removeSelectedMask(editor, key),
  }),
};
