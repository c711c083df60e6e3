import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { Button } from "../../../components/button";
import { Dialog } from "../../../components/dialog";
import { FormTextField } from "../../../components/form-text-field";
import { Text } from "../../../components/text";
import type { UnitSystem } from "../../../core/model/settings";
import { createCalibrationFormSchema, LENGTH_INPUTS } from "../domain/measuring-lines";

interface LengthDialogProps {
  readonly units: UnitSystem;
  onSubmit(lengthCm: number): void;
  onClose(): void;
}

/** Asks for the real length of the calibration line. */
export function LengthDialog({ units, onSubmit, onClose }: LengthDialogProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createCalibrationFormSchema(units)),
    defaultValues: { length: "" },
  });
  const submitForm = handleSubmit(({ length }) => onSubmit(length));
  return (
    <Dialog
      title="How long is the reference?"
      actions={<Button label="Set length" onPress={submitForm} />}
      onClose={onClose}
    >
      <Text tone="muted">It must be as far from the camera as the person is.</Text>
      <FormTextField
        control={control}
        name="length"
        label={LENGTH_INPUTS[units].label}
        inputMode="decimal"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
    </Dialog>
  );
}
