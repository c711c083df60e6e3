import FileText from "lucide-react-native/icons/file-text";
import ImageIcon from "lucide-react-native/icons/image";
import Share2 from "lucide-react-native/icons/share-2";
import { Button } from "../../../components/button";
import { IconButton } from "../../../components/icon-button";
import { Row } from "../../../components/layout";
import { ExportStatus } from "../../reports/components/export-status";
import { type ExportDestination, useExporter } from "../../reports/hooks/use-exporter";
import type { ViewComparison } from "../domain/comparison";
import {
  buildComparisonPicture,
  buildProgressReport,
  type Comparison,
} from "../domain/comparison-documents";
import { loadMeasurements } from "../store/history-queries";

interface ComparisonExportsProps {
  readonly comparison: Comparison;
  /** The view that the JPEG shows. */
  readonly view: ViewComparison;
}

export function ComparisonExports({ comparison, view }: ComparisonExportsProps) {
  const exporter = useExporter();

  const exportJpeg = (destination: ExportDestination) =>
    exporter.exportJpegs(destination, async (context) => [
      await buildComparisonPicture(context, comparison, view),
    ]);

  const exportPdf = (destination: ExportDestination) =>
    exporter.exportPdf(destination, async (context) => {
      const history = await loadMeasurements(context.services.storage, comparison.subject.id);
      return buildProgressReport(context, comparison, history);
    });

  return (
    <>
      <ExportStatus exporter={exporter} />
      <Row gap="sm">
        <Button
          compact
          fill
          variant="secondary"
          icon={ImageIcon}
          label="JPEG"
          accessibleName="Export JPEG"
          disabled={exporter.isRunning}
          onPress={() => exportJpeg("save")}
        />
        <Button
          compact
          fill
          icon={FileText}
          label="PDF"
          accessibleName="Export PDF"
          disabled={exporter.isRunning}
          onPress={() => exportPdf("save")}
        />
        <IconButton
          icon={Share2}
          label="Share PDF"
          disabled={exporter.isRunning}
          onPress={() => exportPdf("share")}
        />
      </Row>
    </>
  );
}
