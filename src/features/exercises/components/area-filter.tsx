import { ChipGroup } from "../../../components/chips";
import { AREA_LABELS } from "../domain/exercise";
import type { AreaChoice } from "../domain/exercises";

const AREA_OPTIONS = Object.entries({ all: "All", ...AREA_LABELS }).map(([value, label]) => ({
  value: value as AreaChoice,
  label,
}));

interface AreaFilterProps {
  readonly value: AreaChoice;
  onChange(value: AreaChoice): void;
}

export function AreaFilter(props: AreaFilterProps) {
  return <ChipGroup label="Body area" options={AREA_OPTIONS} {...props} />;
}
