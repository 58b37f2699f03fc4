import type { ReactNode } from 'react';
import {
  Controller,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** For a narrow field, whose parent shows the message at full width. */
  isErrorHidden?: boolean;
}

/** A `TextField` bound to a string field of a form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  isErrorHidden = false,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          isInvalid={fieldState.invalid}
          error={isErrorHidden ? undefined : fieldState.error?.message}
          {...textFieldProps}
        />
      )}
    />
  );
}
