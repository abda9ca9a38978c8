import { MultiSelect, type MultiSelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useSession } from '@/context/SessionContext';
import { type FieldProps, useField } from '@/hooks/useField';

type Props<Values extends FieldValues> = FieldProps<Values> &
  MultiSelectProps & { without?: string };

/** Holds the keys of the chosen qualifications. */
export function QualificationPicker<Values extends FieldValues>({
  control,
  name,
  without,
  ...input
}: Props<Values>): ReactNode {
  const { department } = useSession();
  const choices = department.qualifications
    .filter(({ key }) => key !== without)
    .map((each) => ({ value: each.key, label: each.name }));
  return <MultiSelect {...useField({ control, name })} {...input} data={choices} />;
}
