import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { TextField } from '@/components/molecules';
import { FormDialog } from '@/components/organisms';
import { useCopyShift } from '@/hooks/shifts/useShiftWrites';
import { addDays, type Shift } from '@rigseat/domain';
import { copyShiftBodySchema } from '@rigseat/domain/admin';

export function CopyShiftDialog({
  shift,
  onClose,
}: {
  shift: Shift;
  onClose: () => void;
}): ReactNode {
  const copy = useCopyShift(shift.id);
  const form = useForm({
    resolver: zodResolver(copyShiftBodySchema),
    defaultValues: { date: addDays(shift.date, 7) },
  });

  return (
    <FormDialog
      form={form}
      onClose={onClose}
      submitLabel="Copy"
      title={`Copy ${shift.name}`}
      write={copy}
    >
      <TextField
        control={form.control}
        data-autofocus
        description="The copy has the same station, hours and spots, with nobody on them."
        label="Date"
        name="date"
        type="date"
      />
    </FormDialog>
  );
}
