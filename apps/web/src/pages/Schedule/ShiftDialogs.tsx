import { zodResolver } from '@hookform/resolvers/zod';
import { Autocomplete, SimpleGrid, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useController, useForm, useFormContext } from 'react-hook-form';

import { TextField } from '@/components/molecules';
import { BLANK_SHIFT, FormDialog, ShiftFields } from '@/components/organisms';
import { useSession } from '@/context/SessionContext';
import { useAddShift, useEditShift } from '@/hooks/shifts/useShiftWrites';
import { useStations } from '@/hooks/stations/useStations';
import type { Shift } from '@rigseat/domain';
import type { ShiftScope } from '@rigseat/domain/admin';

import { ScopeChoice } from './ScopeChoice';
import { type ShiftForm, shiftFormSchema, toEdit, toForm, toNewShift } from './shiftForm';

type AddProps = { date: string; station: string; onClose: () => void };

export function AddShiftDialog({ date, station, onClose }: AddProps): ReactNode {
  const { timezone } = useSession().department;
  const add = useAddShift();
  const form = useForm({
    resolver: zodResolver(shiftFormSchema),
    defaultValues: { ...BLANK_SHIFT, date, station },
  });
  const write = {
    ...add,
    mutateAsync: (values: ShiftForm) => add.mutateAsync(toNewShift(values, timezone)),
  };

  return (
    <FormDialog
      form={form}
      onClose={onClose}
      size="48rem"
      submitLabel="Save"
      title="Add a one-off shift"
      write={write}
    >
      <ShiftFields>
        <DateAndStation />
      </ShiftFields>
    </FormDialog>
  );
}

export function EditShiftDialog({
  shift,
  onClose,
}: {
  shift: Shift;
  onClose: () => void;
}): ReactNode {
  const { timezone } = useSession().department;
  const edit = useEditShift(shift.id);
  const [scope, setScope] = useState<ShiftScope>('this');
  const [before] = useState(() => toForm(shift, timezone));
  const form = useForm({ resolver: zodResolver(shiftFormSchema), defaultValues: before });
  const write = {
    ...edit,
    mutateAsync: (after: ShiftForm) =>
      edit.mutateAsync({ scope, edit: toEdit(before, after, timezone) }),
  };

  return (
    <FormDialog
      form={form}
      onClose={onClose}
      size="48rem"
      submitLabel="Save"
      title="Edit shift"
      write={write}
    >
      <ShiftFields isKindFixed>
        <DateAndStation />
      </ShiftFields>
      <ScopeChoice onChange={setScope} shiftId={shift.id} value={scope} />
      {scope === 'later' && (
        <Text c="quiet" size="sm">
          Later shifts get only what you change here. Change the template too, for shifts that are
          not published yet.
        </Text>
      )}
    </FormDialog>
  );
}

function DateAndStation(): ReactNode {
  const { control } = useFormContext<ShiftForm>();
  const { field, fieldState } = useController({ control, name: 'station' });
  const names = useStations().data?.map(({ name }) => name);
  const typed = field.value.trim().toLowerCase();
  const isNew = typed && names?.every((name) => name.toLowerCase() !== typed);

  return (
    <SimpleGrid cols={{ base: 1, xs: 2 }}>
      <TextField control={control} label="Date" name="date" type="date" />
      <Autocomplete
        {...field}
        data={names}
        description={isNew && 'Saving adds this as a new station'}
        error={fieldState.error?.message}
        filter={({ options }) => options}
        label="Station"
        size="md"
      />
    </SimpleGrid>
  );
}
