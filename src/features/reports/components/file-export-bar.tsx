import Download from "lucide-react-native/icons/download";
import Share2 from "lucide-react-native/icons/share-2";
import { Button } from "../../../components/button";
import { Row } from "../../../components/layout";
import type { ExportDestination, Exporter } from "../hooks/use-exporter";
import { ExportStatus } from "./export-status";

interface FileExportBarProps {
  readonly exporter: Exporter;
  readonly saveLabel: string;
  readonly disabled?: boolean;
  onExport(destination: ExportDestination): void;
}

/** The action bar of a screen that shares or saves one file format. */
export function FileExportBar({ exporter, saveLabel, disabled, onExport }: FileExportBarProps) {
  const isDisabled = disabled || exporter.isRunning;
  return (
    <>
      <ExportStatus exporter={exporter} />
      <Row gap="sm">
        <Button
          fill
          variant="secondary"
          icon={Share2}
          label="Share"
          disabled={isDisabled}
          onPress={() => onExport("share")}
        />
        <Button
          fill
          icon={Download}
          label={saveLabel}
          disabled={isDisabled}
          onPress={() => onExport("save")}
        />
      </Row>
    </>
  );
}
