import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { Button } from "../../../components/button";
import { ConfirmDialog } from "../../../components/confirm-dialog";
import { IconButton } from "../../../components/icon-button";
import { Column, Row } from "../../../components/layout";
import { Notice } from "../../../components/notice";
import { removeSlotPhoto } from "../../sessions/domain/session-edits";
import { useSessionFlow } from "../../sessions/hooks/use-session-flow";
import { updateSession } from "../../sessions/store/session-store";
import type { PhotographedView } from "../domain/report-view";
import { AnnotatedPhoto } from "./annotated-photo";

interface PhotoPanelProps {
  readonly sessionId: string;
  readonly view: PhotographedView;
}

export function PhotoPanel({ sessionId, view }: PhotoPanelProps) {
  const { openTask } = useSessionFlow();
  const [isConfirming, setIsConfirming] = useState(false);
  const slotId = view.slot.id;
  return (
    <Column gap="sm">
      <AnnotatedPhoto view={view} />
      {!view.photo.uri && (
        <Notice message="The backup left this picture out. Its points and measures are whole." />
      )}
      <Row gap="sm">
        <Button
          compact
          fill
          variant="secondary"
          icon={Pencil}
          label="Edit points"
          onPress={() => openTask(sessionId, slotId)}
        />
        <IconButton icon={Trash} label="Delete photo" onPress={() => setIsConfirming(true)} />
      </Row>
      {isConfirming && (
        <ConfirmDialog
          title="Delete this photo?"
          message="Its points, and the measures that depend on them, are deleted with it. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={() => updateSession(sessionId, (draft) => removeSlotPhoto(draft, slotId))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}
