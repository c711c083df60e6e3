import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { SPACING } from "../theme/tokens";

interface StackProps extends ViewProps {
  readonly gap?: keyof typeof SPACING;
  readonly align?: ViewStyle["alignItems"];
  readonly justify?: ViewStyle["justifyContent"];
  /** Takes the remaining space of its parent. */
  readonly fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: StackProps) {
  const stackStyle = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[stackStyle, fill && LAYOUT.fill, style]} />;
}

export function Row({ wrap, style, ...props }: StackProps & { readonly wrap?: boolean }) {
  const rowStyle = { flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" } as const;
  return <Column align="center" {...props} style={[rowStyle, style]} />;
}

export const LAYOUT = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** Covers the parent and lets touches through. */
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
});
