import { Switch, type SwitchProps } from '@mantine/core';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type FieldProps, useField } from '@/hooks/useField';

type Props<Values extends FieldValues> = FieldProps<Values> & SwitchProps;

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...input
}: Props<Values>): ReactNode {
  const { value, ...field } = useField({ control, name });
  return <Switch {...field} {...input} checked={value} />;
}
