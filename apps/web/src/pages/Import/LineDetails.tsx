import { Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { Pill } from '@/components/atoms';
import { useSession } from '@/context/SessionContext';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@rigseat/domain';
import type { PlannedMember, RosterPreview } from '@rigseat/domain/admin';

import type { Line } from './lines';

type Added = { added: RosterPreview['newQualifications'] };

function MemberPills({ member, added }: Added & { member: PlannedMember }): ReactNode {
  const { qualifications } = useSession().department;
  const today = useToday();
  const held = [...qualifications, ...added].filter(({ key }) =>
    member.qualifications.includes(key),
  );

  return (
    <Group gap={4}>
      {held.map(({ key, name }) => {
        const date = member.certifications.find((each) => each.qualification === key)?.expiresOn;
        const isExpired = date !== undefined && date < today;
        return (
          <Pill key={key} tone={isExpired ? 'danger' : 'accent'}>
            {name}
            {date && ` · ${isExpired ? 'expired' : 'to'} ${formatDate(date, 'withYear')}`}
          </Pill>
        );
      })}
      {held.length === 0 && <Pill>No qualifications</Pill>}
      {member.role !== 'member' && <Pill>{member.role === 'admin' ? 'Admin' : 'Officer'}</Pill>}
      {!member.active && <Pill>Inactive</Pill>}
    </Group>
  );
}

function Remarks({
  texts = [],
  tone,
}: {
  texts?: string[];
  tone?: 'danger' | 'warning';
}): ReactNode {
  return texts.map((text) => (
    <Text c={tone} key={text} size="sm">
      {text}
    </Text>
  ));
}

export function LineDetails({ line, added }: Added & { line: Line }): ReactNode {
  return (
    <Stack gap={4}>
      {line.member && <MemberPills added={added} member={line.member} />}
      <Remarks texts={line.problems} tone="danger" />
      <Remarks texts={line.member?.changes} />
      <Remarks texts={line.member?.notes} tone="warning" />
    </Stack>
  );
}
