import { ChipGroup } from "../../../components/chips";
import type { PhotoSlot } from "../../../core/measure/types";

const MAX_SEGMENT_COUNT = 4;

/** By slot id. The four standing views fit one row of a small phone with these labels. */
const SHORT_LABELS: Readonly<Record<string, string>> = {
  front: "Front",
  back: "Back",
  left: "Left",
  right: "Right",
};

interface SlotPickerProps {
  readonly slots: readonly PhotoSlot[];
  readonly slotId: string;
  onChange(slotId: string): void;
}

/** Switches between the photos of a session. With a single slot, nothing is rendered. */
export function SlotPicker({ slots, slotId, onChange }: SlotPickerProps) {
  if (slots.length < 2) return null;
  return (
    <ChipGroup
      label="View"
      layout={slots.length > MAX_SEGMENT_COUNT ? "scroll" : "segmented"}
      options={slots.map(({ id, title }) => ({ value: id, label: SHORT_LABELS[id] ?? title }))}
      value={slotId}
      onChange={onChange}
    />
  );
}
