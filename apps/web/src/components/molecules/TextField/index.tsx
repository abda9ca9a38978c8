import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type FieldProps, useField } from '@/hooks/useField';

type Props<Values extends FieldValues> = FieldProps<Values> &
  TextInputProps & {
    /** Holds null, and not '', while it is empty. */
    nullable?: boolean;
  };

export function TextField<Values extends FieldValues>({
  control,
  name,
  nullable,
  ...input
}: Props<Values>): ReactNode {
  const { value, onChange, ...field } = useField({ control, name });
  return (
    <TextInput
      {...field}
      {...input}
      onChange={({ target }) => onChange(nullable && target.value === '' ? null : target.value)}
      value={value ?? ''}
    />
  );
}
