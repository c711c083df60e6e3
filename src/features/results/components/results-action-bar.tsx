import type { LucideIcon } from "lucide-react-native";
import FileText from "lucide-react-native/icons/file-text";
import Image from "lucide-react-native/icons/image";
import Share2 from "lucide-react-native/icons/share-2";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/button";
import { ListCard } from "../../../components/card";
import { Dialog } from "../../../components/dialog";
import { Row } from "../../../components/layout";
import { ListRow } from "../../../components/list-row";
import { Notice } from "../../../components/notice";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { useAsyncAction } from "../../../components/use-async-action";
import type { Session } from "../../../core/model/session";
import type { Subject } from "../../../core/model/subject";
import { usePalette } from "../../../theme/palette-provider";
import { RADII, SIZES, SPACING } from "../../../theme/tokens";
import { ExportStatus } from "../../reports/components/export-status";
import { buildReportDocument } from "../../reports/session-report/report-document";
import { buildViewDocuments } from "../../reports/session-report/view-documents";
import { type ExportDestination, useExporter } from "../../reports/hooks/use-exporter";
import { useSessionFlow } from "../../sessions/hooks/use-session-flow";
import { flushSession, getSession, updateSession } from "../../sessions/store/session-store";

interface ExportButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly accessibleName: string;
  readonly disabled: boolean;
  onPress(): void;
}

function ExportButton({ icon: Icon, label, accessibleName, ...props }: ExportButtonProps) {
  const { text, border } = usePalette();
  return (
    <Touchable
      {...props}
      aria-label={accessibleName}
      style={[styles.button, { borderColor: border }]}
    >
      <Icon size={SIZES.icon} color={text} />
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

interface ResultsActionBarProps {
  readonly session: Session;
  readonly subject: Subject;
  readonly canComplete: boolean;
  /** Puts any text that is still being typed into the session. */
  flushEdits(): void;
}

export function ResultsActionBar({
  session,
  subject,
  canComplete,
  flushEdits,
}: ResultsActionBarProps) {
  const { showTimeline } = useSessionFlow();
  const exporter = useExporter();
  const [isChoosingFormat, setIsChoosingFormat] = useState(false);

  const saving = useAsyncAction(async () => {
    flushEdits();
    updateSession(session.id, (draft) => (draft.status = "complete"));
    if (!(await flushSession(session.id))) throw new Error(`Session ${session.id} was not stored.`);
    showTimeline(subject.id);
  });

  function exportPdf(destination: ExportDestination) {
    setIsChoosingFormat(false);
    flushEdits();
    void exporter.exportPdf(destination, (context) =>
      buildReportDocument(context, getSession(session.id) ?? session, subject),
    );
  }

  function exportJpegs(destination: ExportDestination) {
    setIsChoosingFormat(false);
    void exporter.exportJpegs(destination, (context) =>
      buildViewDocuments(context, getSession(session.id) ?? session, subject),
    );
  }

  const hasPhotos = session.photos.length > 0;
  const disabled = !canComplete || exporter.isRunning;
  return (
    <>
      <ExportStatus exporter={exporter} />
      <Notice kind="error" message={saving.errorMessage} />
      <Row gap="sm" align="stretch">
        {hasPhotos && (
          <ExportButton
            icon={Image}
            label="JPEG"
            accessibleName="Export JPEG"
            disabled={disabled}
            onPress={() => exportJpegs("save")}
          />
        )}
        <ExportButton
          icon={FileText}
          label="PDF"
          accessibleName="Export PDF"
          disabled={disabled}
          onPress={() => exportPdf("save")}
        />
        <ExportButton
          icon={Share2}
          label="Share"
          accessibleName="Share"
          disabled={disabled}
          onPress={() => (hasPhotos ? setIsChoosingFormat(true) : exportPdf("share"))}
        />
        <Button
          fill
          label="Save"
          disabled={disabled}
          loading={saving.isRunning}
          onPress={saving.run}
        />
      </Row>
      {isChoosingFormat && (
        <Dialog title="Share" onClose={() => setIsChoosingFormat(false)}>
          <ListCard>
            <ListRow
              icon={FileText}
              title="PDF report"
              subtitle="The whole assessment"
              onPress={() => exportPdf("share")}
            />
            <ListRow
              icon={Image}
              title="JPEG pictures"
              subtitle="Each photo with its scales"
              onPress={() => exportJpegs("share")}
            />
          </ListCard>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 58,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: 1.5,
  },
});
