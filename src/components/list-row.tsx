import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../theme/palette-provider";
import { RADII, SIZES, SPACING } from "../theme/tokens";
import { IconTile } from "./icon-tile";
import { Column } from "./layout";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface RowContentProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon?: LucideIcon;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  /** Shown under the subtitle. */
  readonly children?: ReactNode;
}

function RowContent({ title, subtitle, icon, leading, trailing, children }: RowContentProps) {
  return (
    <>
      {icon ? <IconTile icon={icon} /> : leading}
      <Column fill>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing}
    </>
  );
}

/** With `onPress`, a button that ends in a chevron. */
export function ListRow({ onPress, ...content }: RowContentProps & { onPress?(): void }) {
  const palette = usePalette();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      <ChevronRight size={SIZES.icon} color={palette.muted} />
    </Touchable>
  );
}

const CHOICE_ICONS = {
  radio: { on: CircleCheck, off: Circle },
  checkbox: { on: SquareCheck, off: Square },
};

interface ChoiceProps {
  readonly role: "radio" | "checkbox" | "switch";
  readonly checked: boolean;
}

function ChoiceIndicator({ role, checked }: ChoiceProps) {
  const palette = usePalette();
  const color = checked ? palette.primary : palette.muted;
  if (role === "switch") {
    return (
      <Column
        align={checked ? "flex-end" : "flex-start"}
        style={[styles.track, { backgroundColor: color }]}
      >
        <View style={[styles.thumb, { backgroundColor: palette.onPrimary }]} />
      </Column>
    );
  }
  const Icon = CHOICE_ICONS[role][checked ? "on" : "off"];
  return <Icon size={22} color={color} />;
}

/** A whole row that acts as a radio button, checkbox or switch. */
export function ChoiceRow(props: RowContentProps & ChoiceProps & { onPress(): void }) {
  const { role, checked, onPress, ...content } = props;
  const { primaryTint } = usePalette();
  const highlight = role === "radio" && checked && { backgroundColor: primaryTint };
  return (
    <Touchable role={role} aria-checked={checked} onPress={onPress} style={[styles.row, highlight]}>
      <RowContent {...content} />
      <ChoiceIndicator role={role} checked={checked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  track: { width: 46, padding: 3, borderRadius: RADII.pill },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill },
});
