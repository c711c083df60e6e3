import { produce } from "immer";
import { memo, type ReactNode, type Ref, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Column, LAYOUT, Row } from "../../../components/layout";
import { Text } from "../../../components/text";
import { useFileUri } from "../../../components/use-file-uri";
import type { Photo } from "../../../core/model/photo";
import { SIZES, SPACING } from "../../../theme/tokens";
import type { PointMove } from "../domain/canvas-points";
import { getEdgeLabels } from "../domain/orientation";
import { useEditorLayout } from "../hooks/use-editor-layout";
import { EDITOR_TOOLS } from "../tools/editor-tools";
import type { EditorProps } from "../tools/types";
import { CanvasLabel } from "./canvas-label";
import { type CanvasHandle, PointCanvas } from "./point-canvas";
import { ReadoutList, ReadoutOverlay } from "./readouts";

const SIDEBAR_WIDTH = 380;
const PANEL_PADDING = 6;

const EdgeLabels = memo(function EdgeLabels(orientation: Pick<Photo, "view" | "cameraEnd">) {
  return (
    <Row
      aria-hidden
      align="flex-start"
      justify="space-between"
      style={[LAYOUT.overlay, styles.edgeLabels]}
    >
      {getEdgeLabels(orientation).map((label) => (
        <CanvasLabel key={label}>
          <Text variant="label">{label}</Text>
        </CanvasLabel>
      ))}
    </Row>
  );
});

interface EditorStageProps extends EditorProps {
  readonly canvasRef: Ref<CanvasHandle>;
  /** Shown over the bottom of the photo, away from the first landmarks. */
  readonly notice: ReactNode;
  readonly tabs: ReactNode;
  readonly panel: ReactNode;
}

/**
 * Lays out the canvas and the panel. A drag is previewed here and stored only when it ends, so the
 * elements passed in do not re-render while it lasts.
 */
export function EditorStage({ editor, canvasRef, notice, tabs, panel }: EditorStageProps) {
  const { photo, state } = editor;
  const { isWide, panelHeight } = useEditorLayout();
  const imageUri = useFileUri(photo.uri);
  const [drag, setDrag] = useState<PointMove>();

  const tool = EDITOR_TOOLS[state.toolId];
  const livePhoto = drag ? produce(photo, (draft) => tool.applyMove?.(draft, drag)) : photo;
  const { readouts, ...toolCanvas } = tool.describeCanvas({ ...editor, photo: livePhoto }, drag);

  function storeMove(move: PointMove) {
    const mergeKey = move.input === "nudge" ? move.key : undefined;
    editor.editPhoto((draft) => tool.applyMove?.(draft, move), mergeKey);
    editor.updateState({ selectedKey: move.key, reviewKey: state.reviewKey && move.key });
  }

  return (
    <Column fill style={isWide && styles.wideStage}>
      <PointCanvas
        ref={canvasRef}
        imageUri={imageUri}
        imageSize={{ width: photo.widthPx, height: photo.heightPx }}
        selectedKey={state.selectedKey}
        history={editor.history}
        onDrag={setDrag}
        onMove={storeMove}
        onSelect={(selectedKey) => editor.updateState({ selectedKey })}
        onTapBackground={() => editor.updateState({ selectedKey: undefined })}
        {...toolCanvas}
      >
        <EdgeLabels view={photo.view} cameraEnd={photo.cameraEnd} />
        {!isWide && (
          <ReadoutOverlay readouts={readouts} activeKey={drag?.key ?? state.selectedKey} />
        )}
        <Column style={styles.notice}>{notice}</Column>
      </PointCanvas>
      <Column style={isWide && styles.sidebar}>
        {tabs}
        <ScrollView
          role="region"
          aria-label={tool.label}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={!isWide && { flexGrow: 0, height: panelHeight + 2 * PANEL_PADDING }}
          contentContainerStyle={isWide ? styles.widePanel : styles.narrowPanel}
        >
          <Column style={!isWide && styles.grow}>{panel}</Column>
          {isWide && <ReadoutList readouts={readouts} />}
        </ScrollView>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  wideStage: { flexDirection: "row" },
  sidebar: { width: SIDEBAR_WIDTH, maxWidth: "50%" },
  widePanel: { padding: SPACING.lg, gap: SPACING.lg },
  narrowPanel: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingVertical: PANEL_PADDING },
  grow: { flexGrow: 1 },
  edgeLabels: { padding: SPACING.xs },
  notice: {
    position: "absolute",
    bottom: SPACING.xs,
    left: SIZES.touchTarget + SPACING.sm,
    right: SPACING.xs,
    pointerEvents: "box-none",
  },
});
