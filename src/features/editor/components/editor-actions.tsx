import { getLandmarkName } from "../../../core/measure/landmarks";
import { listSideWarnings } from "../../../core/measure/side-warnings";
import { findSlot, listMissingLandmarks } from "../../../core/measure/slots";
import type { Session } from "../../../core/model/session";
import { getNextRoute, type SessionRoute } from "../../sessions/domain/session-tasks";
import { useSessionFlow } from "../../sessions/hooks/use-session-flow";
import { listEstimatedLandmarks } from "../domain/landmark-edits";
import { getPointPrompt, type PointPrompt } from "../domain/point-prompt";
import { confirmPoint, endReview, removePoint, requestPoints } from "../tools/point-actions";
import type { EditorProps } from "../tools/types";
import { ActionBar, BarButton } from "./action-bar";
import { SideWarningBar } from "./side-warning-bar";

function ReviewBar({ editor, prompt }: EditorProps & { readonly prompt: PointPrompt }) {
  const { action, key } = prompt;
  const hasEstimates = listEstimatedLandmarks(editor.photo, editor.slot).length > 0;
  const status =
    action === "check"
      ? "If it is off, drag it or tap the right place."
      : "Zoom in for finer nudges.";
  return (
    <ActionBar status={status}>
      <BarButton
        label="Remove"
        accessibleName="Remove point"
        onPress={() => removePoint(editor, key)}
      />
      {hasEstimates && <BarButton label="Later" onPress={() => endReview(editor)} />}
      <BarButton variant="primary" label="Looks right" onPress={() => confirmPoint(editor, key)} />
    </ActionBar>
  );
}

function describeNextStep(session: Session, { name, params }: SessionRoute): string {
  const slotTitle = name === "Capture" && findSlot(session.steps, params.slotId)?.title;
  if (slotTitle) return `Next photo: ${slotTitle}`;
  return name === "Editor" ? "Another photo still needs its points." : "This photo is ready.";
}

function FlowBar({ editor, isPlacing }: EditorProps & { readonly isPlacing: boolean }) {
  const { session, photo, slot } = editor;
  const { continueSession, showResults } = useSessionFlow();
  const missingNames = listMissingLandmarks(slot, photo.landmarks).map(getLandmarkName);
  const isComplete = missingNames.length === 0;
  const nextRoute = getNextRoute(session, slot.id);
  const hasNextTask = nextRoute.name !== "Results";
  return (
    <ActionBar
      status={
        isComplete ? describeNextStep(session, nextRoute) : `Missing: ${missingNames.join(", ")}`
      }
    >
      {isComplete && isPlacing && (
        <BarButton
          label="Skip"
          accessibleName="Skip optional points"
          onPress={() => requestPoints(editor, [])}
        />
      )}
      <BarButton
        variant={hasNextTask ? "secondary" : "primary"}
        label="Results"
        disabled={!isComplete}
        onPress={() => showResults(session.id)}
      />
      {hasNextTask && (
        <BarButton
          variant={isComplete ? "primary" : "secondary"}
          label={isComplete ? "Next" : "Mark later"}
          onPress={() => continueSession(session.id, slot.id)}
        />
      )}
    </ActionBar>
  );
}

/** The bottom bar. A suspected left-right mix-up replaces its navigation until it is resolved. */
export function EditorActions({ editor }: EditorProps) {
  const { photo, slot, state } = editor;
  const warnings = listSideWarnings(photo, slot);
  if (warnings.length > 0) return <SideWarningBar editor={editor} warnings={warnings} />;
  const prompt = state.toolId === "points" ? getPointPrompt(photo, slot, state) : undefined;
  if (prompt && prompt.action !== "place") return <ReviewBar editor={editor} prompt={prompt} />;
  return <FlowBar editor={editor} isPlacing={prompt !== undefined} />;
}
