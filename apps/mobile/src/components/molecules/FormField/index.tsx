import type { ReactNode } from 'react';
import { type Control, Controller, type FieldValues, type Path } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../TextField';

type Props<Values extends FieldValues, Parsed> = TextFieldProps & {
  control: Control<Values, unknown, Parsed>;
  name: Path<Values>;
};

/** A text field whose value and error belong to a react-hook-form form. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...textField
}: Props<Values, Parsed>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          error={fieldState.error?.message}
          onBlur={field.onBlur}
          onChangeText={field.onChange}
          ref={field.ref}
          value={field.value}
          {...textField}
        />
      )}
    />
  );
}
