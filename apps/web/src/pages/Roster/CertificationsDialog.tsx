import { zodResolver } from '@hookform/resolvers/zod';
import { Text, TextInput } from '@mantine/core';
import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { TextField } from '@/components/molecules';
import { FormDialog } from '@/components/organisms';
import { useSession } from '@/context/SessionContext';
import { useSaveCertifications } from '@/hooks/members/useMemberWrites';
import { dateSchema, formatDate, qualificationName } from '@rigseat/domain';
import type { Member } from '@rigseat/domain/admin';

type Props = { member: Member; onClose: () => void };

const rowSchema = z.object({ qualification: z.string(), expiresOn: dateSchema.nullable() });

// A row that is left empty has no certification on file.
const formSchema = z.object({
  certifications: z
    .array(rowSchema)
    .transform((rows) =>
      rows.flatMap(({ qualification, expiresOn }) =>
        expiresOn ? [{ qualification, expiresOn }] : [],
      ),
    ),
});

/** Saving replaces every typed date, so one for a qualification no longer held gets a row too. */
function editableRows({ qualifications, certifications }: Member): z.infer<typeof rowSchema>[] {
  const notOnFile = qualifications.filter(
    (key) => !certifications.some(({ qualification }) => qualification === key),
  );
  return [
    ...certifications.filter(({ source }) => source === 'manual'),
    ...notOnFile.map((qualification) => ({ qualification, expiresOn: null })),
  ];
}

export function CertificationsDialog({ member, onClose }: Props): ReactNode {
  const { qualifications } = useSession().department;
  const save = useSaveCertifications(member.id);
  const rows = editableRows(member);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { certifications: rows },
  });
  const tracked = member.certifications.filter(({ source }) => source === 'tracker');
  const labelOf = (key: string) => `${qualificationName(key, qualifications)} expires`;

  return (
    <FormDialog
      form={form}
      onClose={onClose}
      submitLabel="Save"
      title={`Certifications of ${member.displayName}`}
      write={save}
    >
      <Text c="quiet">
        They cannot take a shift that ends after its date. Leave a date empty where none is on file.
      </Text>
      {rows.map(({ qualification }, index) => (
        <TextField
          control={form.control}
          data-autofocus
          key={qualification}
          label={labelOf(qualification)}
          name={`certifications.${index}.expiresOn`}
          nullable
          type="date"
        />
      ))}
      {tracked.map(({ qualification, expiresOn }) => (
        <TextInput
          description="Supplied by the certification tracker. Change it there."
          key={qualification}
          label={labelOf(qualification)}
          readOnly
          rightSection={<Lock size={16} />}
          value={formatDate(expiresOn, 'withYear')}
          variant="filled"
        />
      ))}
    </FormDialog>
  );
}
