import { Select, type SelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type FieldProps, useField } from '@/hooks/useField';

type Props<Values extends FieldValues> = FieldProps<Values> & SelectProps;

export function SelectField<Values extends FieldValues>({
  control,
  name,
  ...input
}: Props<Values>): ReactNode {
  const { value, ...field } = useField({ control, name });
  return (
    <Select
      allowDeselect={false}
      // Typing starts a new search, and does not add to the name of the last choice.
      onClick={({ currentTarget }) => input.searchable && currentTarget.select()}
      {...field}
      {...input}
      value={value ?? null}
    />
  );
}
