import type { ReactNode } from 'react';
import {
  Controller,
  type Control,
  type FieldPath,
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
  /** Another field to validate again when this one changes. */
  dependentField?: FieldPath<Values>;
}

/** A `TextField` bound to a string field of a form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  isErrorHidden = false,
  dependentField,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      rules={{ deps: dependentField }}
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
