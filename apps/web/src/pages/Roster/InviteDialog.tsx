import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/molecules';
import { useInviteMember } from '@/hooks/members/useMemberWrites';
import type { Member } from '@rigseat/domain/admin';

type Props = { member: Member; onClose: () => void };

export function InviteDialog({ member, onClose }: Props): ReactNode {
  const invite = useInviteMember();
  return (
    <ConfirmDialog
      confirmLabel="Invite"
      input={member.id}
      onClose={onClose}
      title={`Invite ${member.displayName}?`}
      tone="accent"
      write={invite}
    >
      The link goes to {member.email}. Any earlier link stops working.
    </ConfirmDialog>
  );
}
