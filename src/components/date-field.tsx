import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import Calendar from "lucide-react-native/icons/calendar";
import moment from "moment";
import { Platform } from "react-native";
import { formatDate } from "../core/text/dates";
import { usePalette } from "../theme/palette-provider";
import { Column } from "./layout";
import { PickerField } from "./picker-field";
import { Text } from "./text";

export interface DateFieldProps {
  readonly label: string;
  /** A local calendar day, as YYYY-MM-DD. */
  readonly value: string;
  onChange(value: string): void;
}

/** Picks today or an earlier day with the platform's date picker. */
export function DateField({ label, value, onChange }: DateFieldProps) {
  const { primary, isDark } = usePalette();
  const pickerProps = {
    mode: "date",
    value: moment(value).toDate(),
    maximumDate: moment().endOf("day").toDate(),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(moment(date).format(moment.HTML5_FMT.DATE)),
  } as const;

  if (Platform.OS === "android") {
    return (
      <PickerField
        label={label}
        value={formatDate(value)}
        icon={Calendar}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <Column gap="xs" align="flex-start">
      <Text variant="label">{label}</Text>
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        accentColor={primary}
        themeVariant={isDark ? "dark" : "light"}
      />
    </Column>
  );
}
