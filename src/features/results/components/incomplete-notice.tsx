import { Button } from "../../../components/button";
import { Notice } from "../../../components/notice";
import type { Session } from "../../../core/model/session";
import { useSessionFlow } from "../../sessions/hooks/use-session-flow";
import type { ReportView } from "../domain/report-view";

interface IncompleteNoticeProps {
  readonly session: Session;
  readonly views: readonly ReportView[];
}

/** Says why a session cannot be saved yet. */
export function IncompleteNotice({ session, views }: IncompleteNoticeProps) {
  const { openTask } = useSessionFlow();
  const incompleteViews = views.filter((view) => view.problemText);
  const [video] = session.videos;
  if (incompleteViews.length === 0 && video) {
    return (
      <Notice kind="warning" message="Finish the video analysis before you save.">
        <Button compact label="Open the video" onPress={() => openTask(session.id, video.stepId)} />
      </Notice>
    );
  }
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
        onPress={() => openTask(session.id, slot.id)}
      />
    </Notice>
  ));
}
