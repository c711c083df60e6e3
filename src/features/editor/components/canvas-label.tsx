import { StyleSheet, View, type ViewProps } from "react-native";
import { OVERLAY_COLORS } from "../../../core/drawing/overlay-colors";
import { SPACING } from "../../../theme/tokens";

/** A dark background that keeps text legible over a photo. */
export function CanvasLabel({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.label, style]} />;
}

const styles = StyleSheet.create({
  label: {
    maxWidth: "100%",
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: SPACING.sm,
    backgroundColor: `${OVERLAY_COLORS.outline}E0`,
    pointerEvents: "none",
  },
});
