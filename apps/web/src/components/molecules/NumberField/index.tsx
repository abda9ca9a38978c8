import { NumberInput, type NumberInputProps, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type FieldProps, useField } from '@/hooks/useField';

type Props<Values extends FieldValues> = FieldProps<Values> & NumberInputProps & { unit?: string };

/** Holds a whole number, or null while it is empty. */
export function NumberField<Values extends FieldValues>({
  control,
  name,
  unit,
  ...input
}: Props<Values>): ReactNode {
  const { value, onChange, ...field } = useField({ control, name });
  return (
    <NumberInput
      allowDecimal={false}
      allowNegative={false}
      hideControls
      rightSection={
        unit && (
          <Text c="quiet" ml="auto" pr="sm" size="sm">
            {unit}
          </Text>
        )
      }
      rightSectionPointerEvents="none"
      rightSectionWidth={unit && `${unit.length + 2}ch`}
      {...field}
      {...input}
      onChange={(typed) => onChange(typed === '' ? null : Number(typed))}
      value={value ?? ''}
    />
  );
}
