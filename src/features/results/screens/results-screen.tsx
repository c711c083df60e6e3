import { useDeferredValue } from "react";
import { Screen } from "../../../components/screen";
import { Text } from "../../../components/text";
import { useDebouncedAction } from "../../../components/use-debounced-action";
import { canCompleteSession } from "../../../core/measure/session-results";
import type { Session } from "../../../core/model/session";
import type { Subject } from "../../../core/model/subject";
import { DISCLAIMER } from "../../../core/text/disclaimer";
import { SuggestedExercises } from "../../exercises/components/suggested-exercises";
import { useSessionChanges } from "../../progress/hooks/use-session-changes";
import { SessionLoader } from "../../sessions/components/session-loader";
import { useSetting } from "../../settings/store/settings-store";
import { useSubject } from "../../subjects/hooks/use-subject";
import { VideoSummary } from "../../video/components/video-summary";
import { VisitDetails } from "../../visits/components/visit-details";
import { ConclusionEditor } from "../components/conclusion-editor";
import { IncompleteNotice } from "../components/incomplete-notice";
import { MotionTable } from "../components/motion-table";
import { ResultsActionBar } from "../components/results-action-bar";
import { SessionLinks } from "../components/session-links";
import { SummaryCard } from "../components/summary-card";
import { ViewResults } from "../components/view-results";
import { ViewScroller } from "../components/view-scroller";
import { createReport } from "../domain/report";
import { useRestoreCompleteStatus } from "../hooks/use-restore-complete-status";

/** Follows the stored subject, whose routine the section can change. */
function SessionExercises({ session }: { readonly session: Session }) {
  // Deferred, so that drawing the illustrations does not hold up the photo and the cards.
  const subject = useDeferredValue(useSubject(session.subjectId).data);
  return subject && <SuggestedExercises session={session} subject={subject} />;
}

function Results({ session, subject }: { readonly session: Session; readonly subject: Subject }) {
  const { caption, summary, views, motionRows, skippedText } = createReport(
    session,
    useSetting("units"),
  );
  const getChange = useSessionChanges(session);
  const conclusionWrite = useDebouncedAction();
  const canComplete = canCompleteSession(session);
  useRestoreCompleteStatus(session, canComplete);
  const [firstChange] = views.flatMap(({ slot }) =>
    slot.measures.flatMap((measure) => getChange(measure, slot.view) ?? []),
  );

  const overview = (
    <>
      {!canComplete && <IncompleteNotice session={session} views={views} />}
      {summary && <SummaryCard summary={summary} />}
      {motionRows.length > 0 && <MotionTable rows={motionRows} />}
    </>
  );
  const actionBar = (
    <ResultsActionBar
      session={session}
      subject={subject}
      canComplete={canComplete}
      flushEdits={conclusionWrite.flush}
    />
  );
  return (
    <Screen
      wide
      scrollable={false}
      title="Results"
      subtitle={`${subject.name} · ${caption}`}
      actionBar={actionBar}
    >
      <ViewScroller
        views={views}
        overview={overview}
        renderView={(view) => (
          <ViewResults sessionId={session.id} view={view} getChange={getChange} />
        )}
      >
        {session.videos.map((video) => (
          <VideoSummary key={video.id} session={session} video={video} />
        ))}
        {skippedText ? <Text tone="muted">{skippedText}</Text> : null}
        <ConclusionEditor session={session} write={conclusionWrite} />
        <VisitDetails session={session} />
        <SessionExercises session={session} />
        <SessionLinks session={session} previousSessionId={firstChange?.before.session.id} />
        <Text variant="caption" tone="muted" centered>
          {DISCLAIMER}
        </Text>
      </ViewScroller>
    </Screen>
  );
}

export function ResultsScreen({ sessionId }: { readonly sessionId: string }) {
  return (
    <SessionLoader sessionId={sessionId}>
      {(session, subject) => <Results session={session} subject={subject} />}
    </SessionLoader>
  );
}
