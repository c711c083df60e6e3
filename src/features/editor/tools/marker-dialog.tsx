import { Dialog } from "../../../components/dialog";
import type { Point } from "../../../core/model/primitives";
import { LandmarkRows } from "../components/landmark-rows";
import { placePoint } from "./point-actions";
import type { EditorProps } from "./types";

/** Assigns the green marker at `position` to a landmark. */
export function MarkerDialog({ editor, position }: EditorProps & { readonly position: Point }) {
  const closeDialog = () => editor.updateState({ tappedMarker: undefined });

  function assignMarker(key: string) {
    placePoint(editor, key, position);
    closeDialog();
  }

  return (
    <Dialog title="Which point is this marker?" onClose={closeDialog}>
      <LandmarkRows photo={editor.photo} slot={editor.slot} onPress={assignMarker} />
    </Dialog>
  );
}
