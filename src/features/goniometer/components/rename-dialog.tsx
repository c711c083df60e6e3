import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod";
import { Button } from "../../../components/button";
import { Dialog } from "../../../components/dialog";
import { FormTextField } from "../../../components/form-text-field";
import { createUniqueNameSchema } from "../../tools/domain/names";

interface RenameDialogProps {
  readonly name: string;
  readonly takenNames: readonly string[];
  onRename(name: string): void;
  onClose(): void;
}

export function RenameDialog({ name, takenNames, onRename, onClose }: RenameDialogProps) {
  const { control, handleSubmit } = useForm({
    defaultValues: { name },
    resolver: zodResolver(z.object({ name: createUniqueNameSchema("angle", takenNames) })),
  });
  const submitForm = () =>
    handleSubmit((values) => {
      onRename(values.name);
      onClose();
    })();
  return (
    <Dialog
      title="Name this angle"
      actions={<Button label="Rename" onPress={submitForm} />}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        selectTextOnFocus
        control={control}
        name="name"
        label="Angle name"
        onSubmitEditing={submitForm}
      />
    </Dialog>
  );
}
