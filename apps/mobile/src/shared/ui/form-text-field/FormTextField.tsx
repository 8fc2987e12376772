import type { ReactElement } from "react";
import { type Control, Controller, type FieldPath, type FieldValues } from "react-hook-form";
import { TextField, type TextFieldProps } from "@/shared/ui/text-field/TextField";

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  "value" | "onChangeText" | "onBlur" | "error" | "ref"
> & { control: Control<Values, unknown, Output>; name: FieldPath<Values> };

export const FormTextField = <Values extends FieldValues, Output = Values>({
  control,
  name,
  ...rest
}: FormTextFieldProps<Values, Output>): ReactElement => (
  <Controller
    control={control}
    name={name}
    render={({ field, fieldState }) => (
      <TextField
        {...rest}
        ref={field.ref}
        value={field.value ?? ""}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={fieldState.error?.message}
      />
    )}
  />
);
