import type { LucideIcon } from "lucide-react-native";
import { useRef } from "react";
import { type LayoutChangeEvent, ScrollView, StyleSheet } from "react-native";
import { usePalette } from "../theme/palette-provider";
import { RADII, SIZES, SPACING } from "../theme/tokens";
import { LAYOUT, Row } from "./layout";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ChipProps {
  readonly label: string;
  readonly icon?: LucideIcon;
  readonly role?: "radio" | "checkbox";
  readonly checked: boolean;
  onPress(): void;
  /** Shares the width of a row with its siblings. */
  readonly fill?: boolean;
  onLayout?(event: LayoutChangeEvent): void;
}

export function Chip({ label, icon: Icon, role = "checkbox", checked, fill, ...props }: ChipProps) {
  const palette = usePalette();
  const tone = checked ? "onPrimary" : "text";
  const colors = checked
    ? { backgroundColor: palette.primary, borderColor: palette.primary }
    : { backgroundColor: palette.card, borderColor: palette.border };
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      {...props}
      style={[styles.chip, colors, fill && styles.fill]}
    >
      {Icon && <Icon size={16} color={palette[tone]} />}
      <Text variant="label" tone={tone} centered style={LAYOUT.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface ChipOption<T> {
  readonly value: T;
  readonly label: string;
  readonly icon?: LucideIcon;
}

interface ChipGroupProps<T> {
  /** The group's accessible name. */
  readonly label: string;
  readonly options: readonly ChipOption<T>[];
  readonly value: T | undefined;
  onChange(value: NoInfer<T>): void;
  /** `segmented` fills the width; `scroll` keeps one line; `wrap` breaks into lines. */
  readonly layout?: "segmented" | "scroll" | "wrap";
}

/** A single choice among `options`. */
export function ChipGroup<T extends string | number>(props: ChipGroupProps<T>) {
  const { label, options, value, onChange, layout = "wrap" } = props;
  const scrollerRef = useRef<ScrollView>(null);

  function scrollToChip({ nativeEvent }: LayoutChangeEvent) {
    const x = Math.max(0, nativeEvent.layout.x - SIZES.touchTarget);
    scrollerRef.current?.scrollTo({ x, animated: false });
  }

  const group = (
    <Row role="radiogroup" aria-label={label} gap="sm" align="stretch" wrap={layout !== "scroll"}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          checked={option.value === value}
          fill={layout === "segmented"}
          onLayout={(event) => option.value === value && scrollToChip(event)}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (layout !== "scroll") return group;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs + 2,
    maxWidth: "100%",
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg - 2,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  fill: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.xs, borderRadius: RADII.field },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
