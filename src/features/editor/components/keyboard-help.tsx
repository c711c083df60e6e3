import { StyleSheet, View } from "react-native";
import { LAYOUT } from "../../../components/layout";
import { Text } from "../../../components/text";
import { usePalette } from "../../../theme/palette-provider";
import { SIZES, SPACING } from "../../../theme/tokens";
import { CanvasLabel } from "./canvas-label";

export const KEYBOARD_HELP =
  "Arrows move, faster with Shift. Enter places. N and P select. + and − zoom.";

/** The focus indicator of the canvas, with its keys. */
export function KeyboardHelp() {
  const { primary } = usePalette();
  return (
    <View aria-hidden style={[LAYOUT.overlay, styles.frame, { borderColor: primary }]}>
      <CanvasLabel>
        <Text variant="caption" centered>
          {KEYBOARD_HELP}
        </Text>
      </CanvasLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    paddingHorizontal: SIZES.touchTarget + SPACING.sm,
    borderWidth: 2,
  },
});
