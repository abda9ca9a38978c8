import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ConfirmDialog, TextField } from '@/components/molecules';
import { FormDialog } from '@/components/organisms';
import { useRemoveStation, useSaveStation } from '@/hooks/stations/useStationWrites';
import type { Station } from '@rigseat/domain';
import { stationBodySchema } from '@rigseat/domain/admin';

type Props = { station?: Station; onClose: () => void };

export function StationDialog({ station, onClose }: Props): ReactNode {
  const save = useSaveStation(station?.id);
  const form = useForm({
    resolver: zodResolver(stationBodySchema),
    defaultValues: station ?? { name: '' },
  });

  return (
    <FormDialog
      form={form}
      onClose={onClose}
      submitLabel="Save"
      title={station ? 'Rename station' : 'Add a station'}
      write={save}
    >
      <TextField
        control={form.control}
        data-autofocus
        label="Name"
        name="name"
        placeholder="Station 1"
      />
    </FormDialog>
  );
}

export function RemoveStationDialog({ station, onClose }: Required<Props>): ReactNode {
  const remove = useRemoveStation();
  return (
    <ConfirmDialog
      confirmLabel="Remove"
      input={station.id}
      onClose={onClose}
      title={`Remove ${station.name}?`}
      write={remove}
    >
      Its past shifts stay in the reports.
    </ConfirmDialog>
  );
}
