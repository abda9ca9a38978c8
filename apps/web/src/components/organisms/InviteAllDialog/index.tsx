import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { ConfirmDialog, InlineRefusal } from '@/components/molecules';
import { useSession } from '@/context/SessionContext';
import { useMembers } from '@/hooks/members/useMembers';
import { useInviteMembers } from '@/hooks/members/useMemberWrites';
import { needsInvitation } from '@/utils/needsInvitation';
import { countOf, listOf } from '@rigseat/domain';

type Props = { onClose: () => void };

const MOST_NAMED = 5;

export function InviteAllDialog({ onClose }: Props): ReactNode {
  const { department } = useSession();
  const members = useMembers();
  const invite = useInviteMembers();
  const invitees = members.data?.filter(needsInvitation) ?? [];

  const names = invitees.slice(0, MOST_NAMED).map(({ displayName }) => displayName);
  if (invitees.length > MOST_NAMED) names.push(countOf(invitees.length - MOST_NAMED, 'other'));

  return (
    <ConfirmDialog
      confirmLabel="Invite"
      disabled={invitees.length === 0}
      input={invitees.map(({ id }) => id)}
      onClose={onClose}
      title="Invite the crew?"
      tone="accent"
      write={invite}
    >
      <Text fw={600}>{listOf(names)}</Text>
      <Text>
        Each gets an e-mail {department.enabled ? 'now' : 'when you enable the department'}, with a
        link that is good for 14 days.
      </Text>
      <InlineRefusal error={members.error} />
    </ConfirmDialog>
  );
}
