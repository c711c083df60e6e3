import type { ReactNode } from "react";
import { View } from "react-native";
import { LAYOUT } from "../../../components/layout";
import type { CanvasCommands, UndoHistory } from "../domain/canvas-input";

export interface CanvasSurfaceProps {
  readonly label: string;
  readonly commands: CanvasCommands;
  readonly history?: UndoHistory;
  readonly children: ReactNode;
}

const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

/** Lets a screen reader or switch control place a point, which the nudge buttons then move. */
export function CanvasSurface({ label, commands, children }: CanvasSurfaceProps) {
  return (
    <View
      accessible
      aria-label={label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={commands.activate}
      style={LAYOUT.fill}
    >
      {children}
    </View>
  );
}
