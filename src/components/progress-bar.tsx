import { View } from "react-native";
import { Bar } from "react-native-progress";
import { usePalette } from "../theme/palette-provider";

interface ProgressBarProps {
  /** The accessible name. */
  readonly label: string;
  /** From 0 to 1. */
  readonly progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const { primary, field } = usePalette();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        width={null}
        height={8}
        borderWidth={0}
        animated={false}
        color={primary}
        unfilledColor={field}
      />
    </View>
  );
}
