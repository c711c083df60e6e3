import { useState } from "react";
import { Button } from "../../../components/button";
import { Dialog } from "../../../components/dialog";
import { PickerField } from "../../../components/picker-field";
import { MOTIONS } from "../../../core/measure/measures/motions";
import { MotionPicker, type MotionSelection } from "../../sessions/components/motion-picker";

function describeMotions({ motionKeys = [], sides }: MotionSelection): string {
  return MOTIONS.filter(({ key }) => motionKeys.includes(key))
    .map(({ name, region }) =>
      region === "limb" && sides?.length === 1 ? `${name} (${sides[0]})` : name,
    )
    .join(", ");
}

interface MotionFieldProps {
  readonly value: MotionSelection;
  readonly error?: string;
  onChange(value: MotionSelection): void;
}

export function MotionField({ value, error, onChange }: MotionFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  return (
    <>
      <PickerField
        label="Movements"
        value={describeMotions(value)}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title="Movements"
          actions={<Button label="Done" onPress={closeDialog} />}
          onClose={closeDialog}
        >
          <MotionPicker value={value} onChange={onChange} />
        </Dialog>
      )}
    </>
  );
}
