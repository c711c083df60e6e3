import { Chip, ChipGroup } from "../../../components/chips";
import { Column, Row } from "../../../components/layout";
import { Text } from "../../../components/text";
import { MOTIONS } from "../../../core/measure/measures/motions";
import type { Step } from "../../../core/model/step";

export type MotionSelection = Pick<Step, "motionKeys" | "sides">;

const SIDE_OPTIONS = [
  { value: "both", label: "Both sides" },
  { value: "left", label: "Left only" },
  { value: "right", label: "Right only" },
] as const;

interface MotionPickerProps {
  readonly value: MotionSelection;
  onChange(value: MotionSelection): void;
}

/** Chooses the joints and sides of a range-of-motion test. */
export function MotionPicker({ value: { motionKeys = [], sides }, onChange }: MotionPickerProps) {
  const hasLimb = MOTIONS.some(({ key, region }) => region === "limb" && motionKeys.includes(key));

  function toggleMotion(key: string) {
    const otherKeys = motionKeys.filter((selectedKey) => selectedKey !== key);
    onChange({ sides, motionKeys: motionKeys.includes(key) ? otherKeys : [...otherKeys, key] });
  }

  return (
    <Column gap="md">
      <Text variant="label">Choose at least one movement</Text>
      <Row role="group" aria-label="Movements" gap="sm" wrap>
        {MOTIONS.map(({ key, name }) => (
          <Chip
            key={key}
            label={name}
            checked={motionKeys.includes(key)}
            onPress={() => toggleMotion(key)}
          />
        ))}
      </Row>
      {hasLimb && (
        <ChipGroup
          label="Sides"
          layout="segmented"
          options={SIDE_OPTIONS}
          value={sides?.length === 1 ? sides[0] : "both"}
          onChange={(side) => onChange({ motionKeys, sides: side === "both" ? undefined : [side] })}
        />
      )}
    </Column>
  );
}
