import { getLandmarkName } from "../../../core/measure/landmarks";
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

export function ReversedFacingBar({ editor, onDismiss }: WarningBarProps) {
  const { flipPhoto, isRunning, errorMessage } = usePhotoTransforms(editor);
  return (
    <ActionBar isWarning status={errorMessage ?? "These points face the wrong way for this view."}>
      <BarButton label="Keep" onPress={onDismiss} />
      <BarButton
        label="Flip"
        accessibleName="Flip photo"
        disabled={isRunning || !editor.photo.uri}
        onPress={flipPhoto}
      />
    </ActionBar>
  );
}
