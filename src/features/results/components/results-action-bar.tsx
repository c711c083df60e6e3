import { Button } from "../../../components/button";
import { Row } from "../../../components/layout";
import { Notice } from "../../../components/notice";
import { useAsyncAction } from "../../../components/use-async-action";
import type { Session } from "../../../core/model/session";
import type { Subject } from "../../../core/model/subject";
import { ExportButtons } from "../../reports/components/export-buttons";
import { ExportStatus } from "../../reports/components/export-status";
import { type ExportDestination, useExporter } from "../../reports/hooks/use-exporter";
import { buildReportDocument } from "../../reports/session-report/report-document";
import { buildViewDocuments } from "../../reports/session-report/view-documents";
import { useSessionFlow } from "../../sessions/hooks/use-session-flow";
import { flushSession, getSession, updateSession } from "../../sessions/store/session-store";

interface ResultsActionBarProps {
  readonly session: Session;
  readonly subject: Subject;
  readonly canComplete: boolean;
  /** Puts any text that is still being typed into the session. */
  flushEdits(): void;
}

export function ResultsActionBar(props: ResultsActionBarProps) {
  const { session, subject, canComplete, flushEdits } = props;
  const { showTimeline } = useSessionFlow();
  const exporter = useExporter();

  const saving = useAsyncAction(async () => {
    flushEdits();
    updateSession(session.id, (draft) => (draft.status = "complete"));
    if (!(await flushSession(session.id))) throw new Error(`Session ${session.id} was not stored.`);
    showTimeline(subject.id);
  });

  function exportPdf(destination: ExportDestination) {
    void exporter.exportPdf(destination, (context) => {
      flushEdits();
      return buildReportDocument(context, getSession(session.id) ?? session, subject);
    });
  }

  function exportJpegs(destination: ExportDestination) {
    void exporter.exportJpegs(destination, (context) =>
      buildViewDocuments(context, getSession(session.id) ?? session, subject),
    );
  }

  const disabled = !canComplete || exporter.isRunning;
  const jpeg = { subtitle: "Each photo with its scales", onExport: exportJpegs };
  return (
    <>
      <ExportStatus exporter={exporter} />
      <Notice kind="error" message={saving.errorMessage} />
      <Row gap="sm" align="stretch">
        <ExportButtons
          disabled={disabled}
          pdf={{ subtitle: "The whole assessment", onExport: exportPdf }}
          jpeg={session.photos.length > 0 ? jpeg : undefined}
        />
        <Button
          fill
          label="Save"
          disabled={disabled}
          loading={saving.isRunning}
          onPress={saving.run}
        />
      </Row>
    </>
  );
}
