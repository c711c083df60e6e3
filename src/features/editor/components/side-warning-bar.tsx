import { getLandmarkName } from "../../../core/measure/landmarks";
import { FACING_WARNING } from "../../../core/measure/side-warnings";
import { movePhotoToSlot } from "../../placement/domain/placement-edits";
import { findCorrectSlot } from "../../placement/domain/view-correction";
import { updateSession } from "../../sessions/store/session-store";
import { canDismissSideWarnings, swapSides, switchCameraEnd } from "../domain/orientation";
import { usePhotoTransforms } from "../hooks/use-photo-transforms";
import type { EditorProps } from "../tools/types";
import { ActionBar, BarButton } from "./action-bar";

interface SideWarningBarProps extends EditorProps {
  /** The non-empty result of `listSideWarnings`. */
  readonly warnings: readonly string[];
}

/** Offers a correction for each possible cause of a left-right mix-up. */
export function SideWarningBar({ editor, warnings }: SideWarningBarProps) {
  const { session, photo, slot, editPhoto } = editor;
  const { flipPhoto, isRunning, errorMessage } = usePhotoTransforms(editor);
  const isFacingReversed = warnings.includes(FACING_WARNING);
  const shownSide = photo.view === "left" ? "right" : "left";
  const correctSlot = isFacingReversed && findCorrectSlot(session, slot, shownSide);
  const otherCameraEnd = photo.cameraEnd === "head" ? "behind" : "at the head";

  function describeWarnings(): string {
    if (isFacingReversed) return `These points show the ${shownSide} side, or a mirror image.`;
    if (photo.view === "bend") return `Sides look swapped. Was the camera ${otherCameraEnd}?`;
    return `Left and right look swapped: ${warnings.map(getLandmarkName).join(", ")}`;
  }

  function dismissWarnings() {
    editPhoto((draft) => {
      draft.dismissedWarnings = [...(photo.dismissedWarnings ?? []), ...warnings];
    });
  }

  return (
    <ActionBar isWarning status={errorMessage ?? describeWarnings()}>
      {canDismissSideWarnings(slot, warnings) && (
        <BarButton label="Keep" onPress={dismissWarnings} />
      )}
      {photo.view === "bend" ? (
        <BarButton
          label={`Camera ${otherCameraEnd}`}
          onPress={() => editPhoto((draft) => switchCameraEnd(draft, slot))}
        />
      ) : (
        <BarButton
          label="Flip"
          accessibleName="Flip photo"
          disabled={isRunning || !photo.uri}
          onPress={flipPhoto}
        />
      )}
      {correctSlot && (
        <BarButton
          variant="primary"
          label={`Use as ${shownSide}`}
          onPress={() =>
            updateSession(session.id, (draft) => movePhotoToSlot(draft, photo.id, correctSlot))
          }
        />
      )}
      {!isFacingReversed && (
        <BarButton
          variant="primary"
          label="Swap"
          accessibleName="Swap left and right"
          onPress={() => editPhoto((draft) => swapSides(draft, warnings))}
        />
      )}
    </ActionBar>
  );
}
