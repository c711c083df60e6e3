import { Button } from "../../../components/button";
import { Notice } from "../../../components/notice";
import { useSessionFlow } from "../../sessions/hooks/use-session-flow";
import type { ReportView } from "../domain/report-view";

interface IncompleteNoticeProps {
  readonly sessionId: string;
  readonly views: readonly ReportView[];
}

/** Says why a session cannot be saved yet. */
export function IncompleteNotice({ sessionId, views }: IncompleteNoticeProps) {
  const { openTask } = useSessionFlow();
  const incompleteViews = views.filter((view) => view.problemText);
  if (incompleteViews.length === 0) {
    return (
      <Notice
        kind="warning"
        message="There is nothing to save yet. Add a photo or a video first."
      />
    );
  }
  return incompleteViews.map(({ slot, problemText }) => (
    <Notice key={slot.id} kind="warning" message={problemText}>
      <Button
        compact
        label="Open photo"
        accessibleName={`Open photo: ${slot.title}`}
        onPress={() => openTask(sessionId, slot.id)}
      />
    </Notice>
  ));
}
