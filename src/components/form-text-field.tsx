import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { TextField, type TextFieldProps } from "./text-field";

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  readonly control: Control<Values, unknown, Output>;
  readonly name: FieldPath<Values>;
}

/** A `TextField` bound to a string value of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
