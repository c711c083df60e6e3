import Plus from "lucide-react-native/icons/plus";
import { LandmarkFigure } from "../../../components/figure/landmark-figure";
import { Column, Row } from "../../../components/layout";
import { Text } from "../../../components/text";
import { getLandmarkHint, getLandmarkName } from "../../../core/measure/landmarks";
import { listMissingLandmarks, listSlotLandmarks } from "../../../core/measure/slots";
import { formatCount } from "../../../core/text/numbers";
import { PanelButton, PanelText, ToolPanel } from "../components/tool-panel";
import { listEstimatedLandmarks, listUnmatchedMarkers } from "../domain/landmark-edits";
import { getPointPrompt, listIncompleteGroups, type PointPrompt } from "../domain/point-prompt";
import type { Editor } from "../hooks/use-editor";
import { useEditorLayout } from "../hooks/use-editor-layout";
import { MarkerDialog } from "./marker-dialog";
import { requestPoints, reviewNextEstimate } from "./point-actions";
import type { EditorProps } from "./types";

const WIDE_FIGURE_HEIGHT = 136;

function describePrompt({ photo, slot }: Editor, { action, key }: PointPrompt): string {
  if (action === "adjust") return "Drag or nudge to adjust";
  if (action === "check") {
    return `Check this estimate · ${listEstimatedLandmarks(photo, slot).length} left`;
  }
  if (!slot.requiredLandmarks.includes(key)) return "Tap to place · optional";
  const requiredCount = slot.requiredLandmarks.length;
  const placedCount = requiredCount - listMissingLandmarks(slot, photo.landmarks).length;
  return `Tap to place · ${placedCount + 1} of ${requiredCount}`;
}

function LandmarkGuide({ editor, prompt }: EditorProps & { readonly prompt: PointPrompt }) {
  const { photo, slot } = editor;
  const { isWide, panelHeight } = useEditorLayout();
  return (
    <Row gap="md" align="flex-start">
      <LandmarkFigure
        view={photo.view}
        cameraEnd={photo.cameraEnd}
        landmarkKeys={listSlotLandmarks(slot)}
        activeKey={prompt.key}
        height={isWide ? WIDE_FIGURE_HEIGHT : panelHeight}
      />
      <Column fill aria-live="polite">
        <Text variant="caption" tone={prompt.action === "check" ? "mild" : "primary"}>
          {describePrompt(editor, prompt)}
        </Text>
        <Text role="heading" aria-level={2} variant="heading">
          {getLandmarkName(prompt.key)}
        </Text>
        <PanelText>{getLandmarkHint(prompt.key, photo.view)}</PanelText>
      </Column>
    </Row>
  );
}

function PointsSummary({ editor }: EditorProps) {
  const { photo, slot } = editor;
  const estimateCount = listEstimatedLandmarks(photo, slot).length;
  const groups = listIncompleteGroups(photo, slot);

  function getMessage(): string {
    if (listUnmatchedMarkers(photo.markers, photo.landmarks).length > 0) {
      return "Tap a ringed marker to say which point it is.";
    }
    if (estimateCount > 0) return "Results read “estimated” until you check them.";
    return groups.length > 0
      ? "Add optional points to measure more."
      : "Drag a point, or tap it to nudge or remove it.";
  }

  return (
    <>
      <Text role="heading" aria-level={2} variant="heading">
        {estimateCount > 0 ? formatCount(estimateCount, "estimated point") : "All points placed"}
      </Text>
      <ToolPanel message={getMessage()}>
        {estimateCount > 0 && (
          <PanelButton
            variant="primary"
            label="Check points"
            onPress={() => reviewNextEstimate(editor)}
          />
        )}
        {groups.map(({ name, landmarks }) => (
          <PanelButton
            key={name}
            icon={Plus}
            label={name}
            accessibleName={`Add ${name.toLowerCase()} points`}
            onPress={() => requestPoints(editor, landmarks)}
          />
        ))}
      </ToolPanel>
    </>
  );
}

export function PointsPanel({ editor }: EditorProps) {
  const prompt = getPointPrompt(editor.photo, editor.slot, editor.state);
  return (
    <>
      {prompt ? (
        <LandmarkGuide editor={editor} prompt={prompt} />
      ) : (
        <PointsSummary editor={editor} />
      )}
      {editor.state.tappedMarker && (
        <MarkerDialog editor={editor} position={editor.state.tappedMarker} />
      )}
    </>
  );
}
