import { getLandmarkName } from "../../../core/measure/landmarks";
import { movePhotoToSlot } from "../../placement/domain/placement-edits";
import { findCorrectSlot } from "../../placement/domain/view-correction";
import { updateSession } from "../../sessions/store/session-store";
import { swapSides } from "../domain/orientation";
import { usePhotoTransforms } from "../hooks/use-photo-transforms";
import type { EditorProps } from "../tools/types";
import { ActionBar, BarButton } from "./action-bar";

interface WarningBarProps extends EditorProps {
  onDismiss(): void;
}

export function SwappedSidesBar(props: WarningBarProps & { readonly baseKeys: readonly string[] }) {
  const { editor, baseKeys, onDismiss } = props;
  return (
    <ActionBar
      isWarning
      status={`Left and right look swapped: ${baseKeys.map(getLandmarkName).join(", ")}`}
    >
      <BarButton label="Keep" onPress={onDismiss} />
      <BarButton
        variant="primary"
        label="Swap left and right"
        onPress={() => editor.editPhoto((draft) => swapSides(draft, baseKeys))}
      />
    </ActionBar>
  );
}

/** Either the photo is mirrored, or it shows the other side of the body. */
export function ReversedFacingBar({ editor, onDismiss }: WarningBarProps) {
  const { session, photo, slot } = editor;
  const { flipPhoto, isRunning, errorMessage } = usePhotoTransforms(editor);
  const shownSide = photo.view === "left" ? "right" : "left";
  const correctSlot = findCorrectSlot(session, slot, shownSide);
  return (
    <ActionBar
      isWarning
      status={errorMessage ?? `These points show the ${shownSide} side, or a mirror image.`}
    >
      <BarButton label="Keep" onPress={onDismiss} />
      <BarButton
        label="Flip"
        accessibleName="Flip photo"
        disabled={isRunning || !photo.uri}
        onPress={flipPhoto}
      />
      {correctSlot && (
        <BarButton
          variant="primary"
          label={`Use as ${shownSide}`}
          onPress={() =>
            updateSession(session.id, (draft) => movePhotoToSlot(draft, photo.id, correctSlot))
          }
        />
      )}
    </ActionBar>
  );
}
