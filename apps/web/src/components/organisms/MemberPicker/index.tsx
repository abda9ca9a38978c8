import type { SelectProps } from '@mantine/core';
import { type ReactNode, useMemo } from 'react';
import type { FieldValues } from 'react-hook-form';

import { SelectField } from '@/components/molecules';
import { useMembers } from '@/hooks/members/useMembers';
import type { FieldProps } from '@/hooks/useField';

type Props<Values extends FieldValues> = FieldProps<Values> & SelectProps;

const MOST_SHOWN = 50;

/** Holds one member's id, or null. Typing narrows the roster. */
export function MemberPicker<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { data: members, error, isPending } = useMembers();
  const choices = useMemo(
    () =>
      members?.map(({ id, displayName, active }) => ({
        value: id,
        label: active ? displayName : `${displayName} (inactive)`,
      })),
    [members],
  );

  return (
    <SelectField
      clearable
      data={choices}
      limit={MOST_SHOWN}
      loading={isPending}
      nothingFoundMessage={error?.message}
      placeholder="Search the roster"
      searchable
      {...props}
    />
  );
}
