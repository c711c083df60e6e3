import { StyleSheet } from "react-native";
import { Column, LAYOUT } from "../../../components/layout";
import { Text } from "../../../components/text";
import type { VideoAnalysis } from "../../../core/model/video-analysis";
import type { TrackedFrame } from "../../../core/model/video-track";
import { SPACING } from "../../../theme/tokens";
import { CanvasLabel } from "../../editor/components/canvas-label";
import { describeFrame } from "../domain/video-text";

export interface FrameProps {
  readonly frame: TrackedFrame;
  readonly video: VideoAnalysis;
}

/** Says over the picture whether a frame is corrected, filled in or has lost points. */
export function FrameStatus({ frame, video }: FrameProps) {
  const status = describeFrame(frame, video);
  if (!status) return null;
  return (
    <Column align="flex-start" style={[LAYOUT.overlay, styles.inset]}>
      <CanvasLabel>
        <Text variant="label" tone="mild">
          {status}
        </Text>
      </CanvasLabel>
    </Column>
  );
}

const styles = StyleSheet.create({ inset: { padding: SPACING.sm } });
