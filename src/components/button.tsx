import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, StyleSheet } from "react-native";
import { usePalette } from "../theme/palette-provider";
import { RADII, SIZES, SPACING } from "../theme/tokens";
import { LAYOUT } from "./layout";
import { Text } from "./text";
import { Touchable } from "./touchable";

const VARIANTS = {
  primary: { background: "primary", border: "primary", tone: "onPrimary" },
  secondary: { background: "card", border: "border", tone: "text" },
  danger: { background: "card", border: "marked", tone: "marked" },
  text: { background: undefined, border: undefined, tone: "primary" },
} as const;

interface ButtonProps {
  readonly label: string;
  onPress(): void;
  readonly variant?: keyof typeof VARIANTS;
  readonly icon?: LucideIcon;
  readonly compact?: boolean;
  /** Shares the width of a row with its siblings. */
  readonly fill?: boolean;
  readonly disabled?: boolean;
  readonly loading?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  readonly accessibleName?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, icon: Icon, compact, fill, disabled, loading, accessibleName } = props;
  const palette = usePalette();
  const { background, border, tone } = VARIANTS[props.variant ?? "primary"];
  const colors = {
    backgroundColor: background ? palette[background] : "transparent",
    borderColor: border ? palette[border] : "transparent",
  };
  return (
    <Touchable
      aria-label={accessibleName ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[styles.button, colors, compact && styles.compact, fill && styles.fill]}
    >
      {loading && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {Icon && !loading && <Icon size={compact ? 18 : SIZES.icon} color={palette[tone]} />}
      <Text
        variant={compact ? "label" : "heading"}
        tone={tone}
        centered
        maxFontSizeMultiplier={compact ? 1.4 : 2}
        style={LAYOUT.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: 1.5,
  },
  compact: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
  },
  fill: { flexGrow: 1, flexShrink: 1 },
});
