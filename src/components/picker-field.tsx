import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet } from "react-native";
import { usePalette } from "../theme/palette-provider";
import { RADII, SIZES, SPACING } from "../theme/tokens";
import { Column } from "./layout";
import { Text } from "./text";
import { FieldError } from "./text-field";
import { Touchable } from "./touchable";

interface PickerFieldProps {
  readonly label: string;
  /** The name of the selected option, if any. */
  readonly value?: string;
  readonly icon?: LucideIcon;
  readonly error?: string;
  onPress(): void;
}

/** A form field that opens a picker. */
export function PickerField(props: PickerFieldProps) {
  const { label, value, icon: Icon = ChevronDown, error, onPress } = props;
  const palette = usePalette();
  const text = value || "Choose";
  const colors = {
    backgroundColor: palette.field,
    borderColor: error ? palette.marked : palette.border,
  };
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={[styles.field, colors]}>
        <Text tone={value ? "text" : "muted"} style={styles.value}>
          {text}
        </Text>
        <Icon size={SIZES.icon} color={palette.muted} />
      </Touchable>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: SIZES.field,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
  value: { flex: 1, fontSize: 16 },
});
