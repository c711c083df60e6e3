import { Button } from "../../../components/button";
import { Column, Row } from "../../../components/layout";
import { Notice } from "../../../components/notice";
import { ProgressBar } from "../../../components/progress-bar";
import { Text } from "../../../components/text";
import type { Exporter } from "../hooks/use-exporter";
import { DrawingCapture } from "./drawing-capture";
import { MaskPrompt } from "./mask-prompt";

/**
 * Shows the progress, failure or mask question of `exporter`. It belongs in the action bar, because
 * a phone can capture a JPEG only from a view that is on screen.
 */
export function ExportStatus({ exporter: { state, cancel } }: { readonly exporter: Exporter }) {
  if (state.status === "idle") return null;
  if (state.status === "failed") return <Notice kind="error" message={state.message} />;
  if (state.status === "needsMask") {
    return <MaskPrompt error={state.error} onDecided={state.retry} onCancel={cancel} />;
  }
  return (
    <Row gap="md">
      {state.capture && <DrawingCapture key={state.capture.id} request={state.capture} />}
      <Column fill gap="xs">
        <Text variant="label">Preparing the export…</Text>
        <ProgressBar label="Export progress" progress={state.progress} />
      </Column>
      <Button
        compact
        variant="text"
        label="Cancel"
        accessibleName="Cancel export"
        onPress={cancel}
      />
    </Row>
  );
}
