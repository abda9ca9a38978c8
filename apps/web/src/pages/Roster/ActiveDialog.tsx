import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/molecules';
import { useSetActive } from '@/hooks/members/useMemberWrites';
import type { Member } from '@rigseat/domain/admin';

type Props = { member: Member; onClose: () => void };

export function ActiveDialog({ member, onClose }: Props): ReactNode {
  const setActive = useSetActive(member.id);
  const verb = member.active ? 'Deactivate' : 'Activate';

  return (
    <ConfirmDialog
      confirmLabel={verb}
      input={!member.active}
      onClose={onClose}
      title={`${verb} ${member.displayName}?`}
      tone="accent"
      write={setActive}
    >
      {member.active
        ? 'They can still sign in and look, but cannot take a spot. They stay on the spots that they hold, which are flagged for the officers.'
        : 'They can take spots again.'}
    </ConfirmDialog>
  );
}
