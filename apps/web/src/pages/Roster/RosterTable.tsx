import { Group, Text } from '@mantine/core';
import { memo, type ReactNode } from 'react';

import { NameCell } from '@/components/molecules';
import { type Column, PagedTable } from '@/components/organisms';
import { useSession } from '@/context/SessionContext';
import type { Member } from '@rigseat/domain/admin';

import { MemberActions } from './MemberActions';
import { QualificationPills } from './QualificationPills';
import { statusOf, StatusPill } from './StatusPill';

type Props = { members: Member[] };

const columns: Column<Member>[] = [
  {
    heading: 'Name',
    sortBy: ({ displayName }) => displayName,
    cell: (member) => (
      <NameCell detail={member.email ?? ''} name={member.displayName}>
        <Group gap={4} hiddenFrom="sm" mt={6}>
          <StatusPill member={member} />
          <QualificationPills member={member} />
        </Group>
      </NameCell>
    ),
  },
  {
    heading: 'Role',
    visibleFrom: 'xs',
    sortBy: ({ role }) => role,
    cell: ({ role }) => <Text tt="capitalize">{role}</Text>,
  },
  {
    heading: 'Phone',
    visibleFrom: 'lg',
    cell: ({ phone }) => <Text textWrap="nowrap">{phone}</Text>,
  },
  {
    heading: 'Qualifications',
    visibleFrom: 'sm',
    cell: (member) => (
      <Group gap={4}>
        <QualificationPills member={member} />
      </Group>
    ),
  },
  {
    heading: 'Status',
    visibleFrom: 'sm',
    sortBy: (member) => statusOf(member).label,
    cell: (member) => <StatusPill member={member} />,
  },
];

export const RosterTable = memo(function RosterTable({ members }: Props): ReactNode {
  const { isAdmin } = useSession();
  return (
    <PagedTable
      columns={columns}
      label="Roster"
      pageSize={25}
      rowActions={isAdmin ? (member) => <MemberActions member={member} /> : undefined}
      rowKey={({ id }) => id}
      rows={members}
    />
  );
});
