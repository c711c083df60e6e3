import Search from "lucide-react-native/icons/search";
import type { Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { usePalette } from "../theme/palette-provider";
import { RADII, SIZES, SPACING, TEXT_STYLES } from "../theme/tokens";
import { Column } from "./layout";
import { Text } from "./text";

type InputProps = TextInputProps & { readonly ref?: Ref<TextInput> };

function Input({ style, ...props }: InputProps) {
  const palette = usePalette();
  const colors = {
    color: palette.text,
    backgroundColor: palette.field,
    borderColor: palette.border,
    outlineColor: palette.primary,
  };
  return (
    <TextInput
      placeholderTextColor={palette.muted}
      keyboardAppearance={palette.isDark ? "dark" : "light"}
      {...props}
      style={[styles.input, colors, props.multiline && styles.multiline, style]}
    />
  );
}

export function FieldError({ message }: { readonly message?: string }) {
  if (!message) return null;
  return (
    <Text role="alert" variant="label" tone="marked">
      {message}
    </Text>
  );
}

export interface TextFieldProps extends Omit<InputProps, "style"> {
  readonly label: string;
  readonly error?: string;
  /** Shares the width of a row with its siblings. */
  readonly fill?: boolean;
}

export function TextField({ label, error, fill, ...props }: TextFieldProps) {
  const { marked } = usePalette();
  return (
    <Column gap="xs" fill={fill}>
      <Text variant="label">{label}</Text>
      <Input aria-label={label} {...props} style={error ? { borderColor: marked } : undefined} />
      <FieldError message={error} />
    </Column>
  );
}

type SearchFieldProps = Pick<TextFieldProps, "label" | "value" | "onChangeText">;

export function SearchField({ label, ...props }: SearchFieldProps) {
  const { muted } = usePalette();
  return (
    <Column justify="center">
      <Input
        {...props}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.search}
      />
      <View style={styles.searchIcon}>
        <Search size={SIZES.icon} color={muted} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: 16,
    minHeight: SIZES.field,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
  multiline: { minHeight: 104, paddingVertical: SPACING.md, textAlignVertical: "top" },
  search: { paddingLeft: SIZES.touchTarget - SPACING.xs },
  searchIcon: { position: "absolute", left: SPACING.md, pointerEvents: "none" },
});
