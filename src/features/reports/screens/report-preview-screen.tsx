import { useNavigation } from "@react-navigation/native";
import Stamp from "lucide-react-native/icons/stamp";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useState } from "react";
import { FlatList, ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { Button } from "../../../components/button";
import { IconButton } from "../../../components/icon-button";
import { Column, Row } from "../../../components/layout";
import { Notice } from "../../../components/notice";
import { CONTENT_STYLE, Screen } from "../../../components/screen";
import { Spinner } from "../../../components/spinner";
import type { Drawing } from "../../../core/drawing/drawing";
import { canCompleteSession } from "../../../core/measure/session-results";
import type { Session } from "../../../core/model/session";
import type { Subject } from "../../../core/model/subject";
import { formatCount } from "../../../core/text/numbers";
import { getErrorMessage } from "../../../core/text/user-facing-error";
import { SIZES, SPACING } from "../../../theme/tokens";
import { SessionLoader } from "../../sessions/components/session-loader";
import { ExportStatus } from "../components/export-status";
import { MaskPrompt } from "../components/mask-prompt";
import { PaperPage } from "../components/paper-page";
import { UndecidedMaskError } from "../domain/export-context";
import { type ExportDestination, useExporter } from "../hooks/use-exporter";
import { useReportPages } from "../hooks/use-report-pages";
import { buildReportDocument } from "../session-report/report-document";

const ZOOM_FACTOR = 2;

function PageList({ pages, zoom }: { readonly pages: readonly Drawing[]; readonly zoom: number }) {
  const width = Math.min(useWindowDimensions().width, SIZES.contentMaxWidth) * zoom;
  return (
    <ScrollView horizontal contentContainerStyle={styles.scroller}>
      <FlatList
        tabIndex={0}
        data={pages}
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        windowSize={3}
        style={{ width, flexGrow: 0 }}
        contentContainerStyle={styles.pages}
        renderItem={({ item, index }) => <PaperPage label={`Page ${index + 1}`} drawing={item} />}
      />
    </ScrollView>
  );
}

function PreviewFailure({ error, onRetry }: { readonly error: unknown; onRetry(): void }) {
  return (
    <Column style={CONTENT_STYLE}>
      {error instanceof UndecidedMaskError ? (
        <MaskPrompt error={error} onDecided={onRetry} />
      ) : (
        <Notice kind="error" message={getErrorMessage(error, "The report could not be prepared.")}>
          <Button compact label="Try again" onPress={onRetry} />
        </Notice>
      )}
    </Column>
  );
}

function ReportPreview({
  session,
  subject,
}: {
  readonly session: Session;
  readonly subject: Subject;
}) {
  const navigation = useNavigation();
  const exporter = useExporter();
  const { pages, error, retry } = useReportPages(session, subject);
  const [isZoomed, setIsZoomed] = useState(false);

  const exportPdf = (destination: ExportDestination) =>
    exporter.exportPdf(destination, (context) => buildReportDocument(context, session, subject));
  const disabled = !pages || !canCompleteSession(session) || exporter.isRunning;

  const headerActions = (
    <>
      <IconButton
        icon={isZoomed ? ZoomOut : ZoomIn}
        label={isZoomed ? "Zoom out" : "Zoom in"}
        onPress={() => setIsZoomed(!isZoomed)}
      />
      <IconButton
        icon={Stamp}
        label="Report branding"
        onPress={() => navigation.navigate("Branding")}
      />
    </>
  );
  const actionBar = (
    <>
      <ExportStatus exporter={exporter} />
      <Row gap="sm">
        <Button
          fill
          variant="secondary"
          label="Share"
          disabled={disabled}
          onPress={() => exportPdf("share")}
        />
        <Button fill label="Export PDF" disabled={disabled} onPress={() => exportPdf("save")} />
      </Row>
    </>
  );
  return (
    <Screen
      title="Report preview"
      subtitle={pages && formatCount(pages.length, "page")}
      scrollable={false}
      headerActions={headerActions}
      actionBar={actionBar}
    >
      {pages && <PageList pages={pages} zoom={isZoomed ? ZOOM_FACTOR : 1} />}
      {error !== undefined && <PreviewFailure error={error} onRetry={retry} />}
      {!pages && error === undefined && <Spinner label="Preparing the report" />}
    </Screen>
  );
}

export function ReportPreviewScreen({ sessionId }: { readonly sessionId: string }) {
  return (
    <SessionLoader sessionId={sessionId}>
      {(session, subject) => <ReportPreview session={session} subject={subject} />}
    </SessionLoader>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 1, justifyContent: "center" },
  pages: { gap: SPACING.md, padding: SPACING.md },
});
