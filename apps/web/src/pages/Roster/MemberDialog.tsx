import { zodResolver } from '@hookform/resolvers/zod';
import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { SelectField, SwitchField, TextField } from '@/components/molecules';
import { FormDialog, QualificationPicker } from '@/components/organisms';
import { useSession } from '@/context/SessionContext';
import { useSaveMember } from '@/hooks/members/useMemberWrites';
import type { Role } from '@rigseat/domain';
import { type Member, type MemberBody, memberBodySchema } from '@rigseat/domain/admin';

type Props = { member?: Member; onClose: () => void };

const NEW_MEMBER: MemberBody = {
  displayName: '',
  email: null,
  phone: null,
  role: 'member',
  qualifications: [],
  invite: true,
};

const ROLES: { value: Role; label: string; duties: string }[] = [
  {
    value: 'member',
    label: 'Member',
    duties: 'Signs up, trades and clocks in with the phone app.',
  },
  {
    value: 'officer',
    label: 'Officer',
    duties: 'Also fills gaps, approves trades and reads reports.',
  },
  {
    value: 'admin',
    label: 'Admin',
    duties: 'An officer who also changes the set-up and the roster.',
  },
];

export function MemberDialog({ member, onClose }: Props): ReactNode {
  const { department } = useSession();
  const save = useSaveMember(member);
  const form = useForm<MemberBody>({
    resolver: zodResolver(memberBodySchema.omit({ active: true })),
    defaultValues: member ?? NEW_MEMBER,
  });
  const { control } = form;
  const [role, email] = useWatch({ control, name: ['role', 'email'] });
  const keepsSignIn = member?.invitation === 'accepted' && email !== member.email;

  return (
    <FormDialog
      form={form}
      onClose={onClose}
      size="38rem"
      submitLabel="Save"
      title={member ? `Edit ${member.displayName}` : 'Add a member'}
      write={save}
    >
      <TextField
        autoComplete="off"
        control={control}
        data-autofocus
        label="Name"
        name="displayName"
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextField
          autoComplete="off"
          control={control}
          description={keepsSignIn && 'They still sign in with the address that they joined with.'}
          label="E-mail"
          name="email"
          nullable
          placeholder="Needed to sign in"
          type="email"
        />
        <TextField
          autoComplete="off"
          control={control}
          label="Phone"
          name="phone"
          nullable
          placeholder="Only officers see it"
          type="tel"
        />
      </SimpleGrid>
      <QualificationPicker control={control} label="Qualifications" name="qualifications" />
      <SelectField
        control={control}
        data={ROLES}
        description={ROLES.find(({ value }) => value === role)?.duties}
        label="Role"
        name="role"
      />
      {!member && (
        <SwitchField
          control={control}
          description={!department.enabled && 'It is mailed when you enable the department.'}
          label="Send an invitation"
          name="invite"
        />
      )}
    </FormDialog>
  );
}
