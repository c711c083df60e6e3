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
  const incompleteViews = views.filter((view) => view.missingLandmarkNames.length > 0);
  if (incompleteViews.length === 0) {
    return (
      <Notice
        kind="warning"
        message="There is nothing to save yet. Add a photo or a video first."
      />
    );
  }
  return incompleteViews.map(({ slot, missingLandmarkNames }) => (
    <Notice
      key={slot.id}
      kind="warning"
      message={`${slot.title} needs these points before you can save: ${missingLandmarkNames.join(", ")}.`}
    >
      <Button
        compact
        label="Place them"
        accessibleName={`Place them: ${slot.title}`}
        onPress={() => openTask(sessionId, slot.id)}
      />
    </Notice>
  ));
}
