import { Row } from "../../../components/layout";
import { ExportButtons } from "../../reports/components/export-buttons";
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
        <ExportButtons
          fill
          disabled={exporter.isRunning}
          pdf={{ subtitle: "Every view, with charts over time", onExport: exportPdf }}
          jpeg={{ subtitle: "This view, with its changes", onExport: exportJpeg }}
        />
      </Row>
    </>
  );
}
