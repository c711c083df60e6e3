import { useRef } from "react";
import { Button } from "../../../components/button";
import { Screen } from "../../../components/screen";
import { listSlots } from "../../../core/measure/slots";
import { PlacementStatus } from "../../placement/components/placement-status";
import { useFaceDetection } from "../../placement/hooks/use-face-detection";
import { usePlacement } from "../../placement/hooks/use-placement";
import { type EditorTarget, type ToolId, useEditor } from "../hooks/use-editor";
import { EDITOR_TOOLS } from "../tools/editor-tools";
import { EditorActions } from "./editor-actions";
import { EditorStage } from "./editor-stage";
import type { CanvasHandle } from "./point-canvas";
import { PointListButton } from "./point-list-button";
import { ToolTabs } from "./tool-tabs";

function getSubtitle({ session, subject, photo, slot }: EditorTarget): string {
  if (!photo.uri) return "Restored without its picture";
  const slotIds = listSlots(session.steps).map(({ id }) => id);
  return `Photo ${slotIds.indexOf(slot.id) + 1} of ${slotIds.length} · ${subject.name}`;
}

function PlacementNotice({ session, photo, slot }: EditorTarget) {
  return <PlacementStatus placement={usePlacement(session, photo, slot)} />;
}

export function PhotoEditor({
  singleToolId,
  ...target
}: EditorTarget & { readonly singleToolId?: ToolId }) {
  const canvasRef = useRef<CanvasHandle>(null);
  const editor = useEditor(target, singleToolId, canvasRef);
  const { Panel, acceptResult } = EDITOR_TOOLS[editor.state.toolId];
  useFaceDetection(target.session.id, target.photo, singleToolId === "mask");

  function finishSingleTool() {
    acceptResult?.(editor);
    editor.closeTool();
  }

  return (
    <Screen
      wide
      scrollable={false}
      title={target.slot.title}
      subtitle={getSubtitle(target)}
      headerActions={!singleToolId && <PointListButton editor={editor} />}
      actionBar={
        singleToolId ? (
          <Button label="Done" onPress={finishSingleTool} />
        ) : (
          <EditorActions editor={editor} />
        )
      }
    >
      <EditorStage
        editor={editor}
        canvasRef={canvasRef}
        notice={!singleToolId && <PlacementNotice {...target} />}
        tabs={!singleToolId && <ToolTabs editor={editor} />}
        panel={<Panel editor={editor} />}
      />
    </Screen>
  );
}
