import { Screen } from "../../../components/screen";
import { Text } from "../../../components/text";
import { useDebouncedAction } from "../../../components/use-debounced-action";
import { canCompleteSession } from "../../../core/measure/session-results";
import type { Session } from "../../../core/model/session";
import type { Subject } from "../../../core/model/subject";
import { DISCLAIMER } from "../../../core/text/disclaimer";
import { useSessionChanges } from "../../progress/hooks/use-session-changes";
import { SessionLoader } from "../../sessions/components/session-loader";
import { useSetting } from "../../settings/store/settings-store";
import { VisitDetails } from "../../visits/components/visit-details";
import { ConclusionEditor } from "../components/conclusion-editor";
import { IncompleteNotice } from "../components/incomplete-notice";
import { MotionTable } from "../components/motion-table";
import { ResultsActionBar } from "../components/results-action-bar";
import { SessionLinks } from "../components/session-links";
import { SummaryCard } from "../components/summary-card";
import { ViewBrowser } from "../components/view-browser";
import { createReport } from "../domain/report";

function Results({ session, subject }: { readonly session: Session; readonly subject: Subject }) {
  const { caption, summary, views, motionRows, skippedText } = createReport(
    session,
    useSetting("units"),
  );
  const getChange = useSessionChanges(session);
  const conclusionWrite = useDebouncedAction();
  const canComplete = canCompleteSession(session);
  const [firstChange] = views.flatMap(({ slot }) =>
    slot.measures.flatMap((measure) => getChange(measure, slot.view) ?? []),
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
    <Screen wide title="Results" subtitle={`${subject.name} · ${caption}`} actionBar={actionBar}>
      {!canComplete && <IncompleteNotice sessionId={session.id} views={views} />}
      {summary && <SummaryCard summary={summary} />}
      {motionRows.length > 0 && <MotionTable rows={motionRows} />}
      <ViewBrowser sessionId={session.id} views={views} getChange={getChange} />
      {skippedText ? <Text tone="muted">{skippedText}</Text> : null}
      <ConclusionEditor session={session} write={conclusionWrite} />
      <VisitDetails session={session} />
      <SessionLinks session={session} previousSessionId={firstChange?.before.session.id} />
      <Text variant="caption" tone="muted" centered>
        {DISCLAIMER}
      </Text>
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
