import Lock from "lucide-react-native/icons/lock";
import { ChipGroup } from "../../../components/chips";
import { MODE_LABELS } from "../../../core/measure/format";
import { type Mode, modeSchema } from "../../../core/model/primitives";
import { useProGate } from "../../subscription/hooks/use-pro-gate";

interface ModePickerProps {
  readonly value: Mode;
  onChange(mode: Mode): void;
}

export function ModePicker({ value, onChange }: ModePickerProps) {
  const { isLocked, runWhenUnlocked } = useProGate();
  const options = modeSchema.options.map((mode) => ({
    value: mode,
    label: MODE_LABELS[mode],
    icon: isLocked(mode) ? Lock : undefined,
  }));
  return (
    <ChipGroup
      label="Mode"
      layout="segmented"
      options={options}
      value={value}
      onChange={(mode) => runWhenUnlocked(mode, () => onChange(mode))}
    />
  );
}
