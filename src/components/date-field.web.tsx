import moment from "moment";
import { useState } from "react";
import { usePalette } from "../theme/palette-provider";
import { RADII, SIZES, SPACING, TEXT_STYLES } from "../theme/tokens";
import type { DateFieldProps } from "./date-field";
import { Column } from "./layout";
import { Text } from "./text";
import { FieldError } from "./text-field";

const MIN_YEAR = 1900;
const MIN_DATE = `${MIN_YEAR}-01-01`;

const INPUT_STYLE = {
  boxSizing: "border-box",
  minHeight: SIZES.field,
  paddingInline: SPACING.md,
  borderRadius: RADII.field,
  fontFamily: TEXT_STYLES.body.fontFamily,
  fontSize: 16,
} as const;

export function DateField({ label, value, onChange }: DateFieldProps) {
  const palette = usePalette();
  // The browser reports every keystroke, so a year passes through 0002, 0020 and 0202.
  const [invalidText, setInvalidText] = useState<string>();
  const isInvalid = invalidText !== undefined;
  const today = moment().format(moment.HTML5_FMT.DATE);

  function handleChange(text: string) {
    const isInRange = text >= MIN_DATE && text <= today;
    setInvalidText(isInRange ? undefined : text);
    if (isInRange) onChange(text);
  }

  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <input
        type="date"
        aria-label={label}
        aria-invalid={isInvalid}
        min={MIN_DATE}
        max={today}
        value={invalidText ?? value}
        onChange={(event) => handleChange(event.target.value)}
        style={{
          ...INPUT_STYLE,
          color: palette.text,
          background: palette.field,
          border: `1px solid ${isInvalid ? palette.marked : palette.border}`,
          outlineColor: palette.primary,
          colorScheme: palette.isDark ? "dark" : "light",
        }}
      />
      {isInvalid && <FieldError message={`Enter a date from ${MIN_YEAR} to today.`} />}
    </Column>
  );
}
