import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Redo from "lucide-react-native/icons/redo-2";
import Undo from "lucide-react-native/icons/undo-2";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { type ComponentProps, memo } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "../../../components/icon-button";
import { Column } from "../../../components/layout";
import { SPACING } from "../../../theme/tokens";
import type { CanvasCommands, UndoHistory } from "../domain/canvas-input";
import { MAX_ZOOM } from "../domain/viewport";
import { useStableCallback } from "../hooks/use-stable-callback";

const ZOOM_FACTOR = 2;

const NUDGES = [
  { icon: ArrowUp, label: "Nudge up", steps: { x: 0, y: -1 } },
  { icon: ArrowDown, label: "Nudge down", steps: { x: 0, y: 1 } },
  { icon: ArrowLeft, label: "Nudge left", steps: { x: -1, y: 0 } },
  { icon: ArrowRight, label: "Nudge right", steps: { x: 1, y: 0 } },
];

const MemoizedIconButton = memo(IconButton);

/** The canvas renders on every touch move, and its buttons need not. */
function CanvasButton({ onPress, ...props }: ComponentProps<typeof IconButton>) {
  return <MemoizedIconButton {...props} onPress={useStableCallback(onPress)} />;
}

interface CanvasButtonsProps {
  readonly commands: CanvasCommands;
  readonly history?: UndoHistory;
  readonly zoom: number;
  readonly canNudge: boolean;
}

/** Two columns of buttons in the bottom corners, beside the legs of a standing person. */
export function CanvasButtons({ commands, history, zoom, canNudge }: CanvasButtonsProps) {
  return (
    <>
      <Column gap="xs" style={[styles.column, styles.left]}>
        <CanvasButton
          icon={ZoomIn}
          label="Zoom in"
          disabled={zoom >= MAX_ZOOM}
          onPress={() => commands.zoomBy(ZOOM_FACTOR)}
        />
        <CanvasButton
          icon={ZoomOut}
          label="Zoom out"
          disabled={zoom <= 1}
          onPress={() => commands.zoomBy(1 / ZOOM_FACTOR)}
        />
        {history && (
          <>
            <CanvasButton
              icon={Redo}
              label="Redo"
              disabled={!history.canRedo}
              onPress={history.redo}
            />
            <CanvasButton
              icon={Undo}
              label="Undo"
              disabled={!history.canUndo}
              onPress={history.undo}
            />
          </>
        )}
      </Column>
      {canNudge && (
        <Column gap="xs" style={[styles.column, styles.right]}>
          {NUDGES.map(({ icon, label, steps }) => (
            <CanvasButton
              key={label}
              icon={icon}
              label={label}
              onPress={() => commands.moveBy(steps)}
            />
          ))}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: { position: "absolute", bottom: SPACING.xs },
  left: { left: SPACING.xs },
  right: { right: SPACING.xs },
});
