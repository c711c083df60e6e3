import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { Dialog } from "../../../components/dialog";
import { Column } from "../../../components/layout";
import { ChoiceRow } from "../../../components/list-row";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { usePalette } from "../../../theme/palette-provider";
import { RADII, SIZES, SPACING } from "../../../theme/tokens";

interface SelectFieldProps<T> {
  readonly label: string;
  readonly options: readonly T[];
  readonly value: T;
  describeOption(option: T): { title: string; subtitle: string; trailing?: ReactNode };
  onChange(option: T): void;
}

/** A field that opens a sheet with a single choice among many options. */
export function SelectField<T>(props: SelectFieldProps<T>) {
  const { label, options, value, describeOption, onChange } = props;
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const { title } = describeOption(value);

  function selectOption(option: T) {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${title}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={[styles.field, { backgroundColor: palette.field }]}
      >
        <Column fill>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
        </Column>
        <ChevronDown size={SIZES.icon} color={palette.muted} />
      </Touchable>
      {isOpen && (
        <Dialog title={label} scrollable={false} onClose={() => setIsOpen(false)}>
          <FlatList
            role="radiogroup"
            aria-label={label}
            data={options}
            style={styles.list}
            keyExtractor={(_, index) => String(index)}
            renderItem={({ item }) => (
              <ChoiceRow
                {...describeOption(item)}
                role="radio"
                checked={item === value}
                onPress={() => selectOption(item)}
              />
            )}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    minHeight: SIZES.field,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
  },
  list: { marginHorizontal: -SPACING.lg },
});
