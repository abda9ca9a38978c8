import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ConfirmDialog, SwitchField, TextField } from '@/components/molecules';
import { FormDialog, QualificationPicker } from '@/components/organisms';
import {
  useRemoveQualification,
  useSaveQualification,
} from '@/hooks/qualifications/useQualificationWrites';
import type { Qualification } from '@rigseat/domain';
import { qualificationBodySchema } from '@rigseat/domain/admin';

type Props = { qualification?: Qualification; onClose: () => void };

export function QualificationDialog({ qualification, onClose }: Props): ReactNode {
  const save = useSaveQualification(qualification?.key);
  const form = useForm({
    resolver: zodResolver(qualificationBodySchema),
    defaultValues: qualification ?? { name: '', covers: [], needsCertification: false },
  });
  const title = qualification ? 'Edit qualification' : 'Add a qualification';

  return (
    <FormDialog form={form} onClose={onClose} submitLabel="Save" title={title} write={save}>
      <TextField control={form.control} data-autofocus label="Name" name="name" />
      <QualificationPicker
        control={form.control}
        description="Its holders may also take spots that require these, as a medic may take an EMT's."
        label="Covers"
        name="covers"
        without={qualification?.key}
      />
      <SwitchField
        control={form.control}
        description="Without an expiry date on the roster, a member cannot take its spots."
        label="Needs a certification on file"
        name="needsCertification"
      />
    </FormDialog>
  );
}

export function RemoveQualificationDialog({ qualification, onClose }: Required<Props>): ReactNode {
  const remove = useRemoveQualification();
  return (
    <ConfirmDialog
      confirmLabel="Remove"
      input={qualification.key}
      onClose={onClose}
      title={`Remove ${qualification.name}?`}
      write={remove}
    >
      It can be removed once nothing uses it.
    </ConfirmDialog>
  );
}
