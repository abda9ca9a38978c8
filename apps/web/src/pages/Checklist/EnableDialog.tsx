import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/molecules';
import { useSetEnabled } from '@/hooks/department/useDepartmentWrites';

type Props = { onClose: () => void };

export function EnableDialog({ onClose }: Props): ReactNode {
  const setEnabled = useSetEnabled();
  return (
    <ConfirmDialog
      confirmLabel="Enable department"
      input={true}
      onClose={onClose}
      title="Ready for your crew?"
      tone="accent"
      write={setEnabled}
    >
      Invitations that are waiting go out now. Members can then sign in to the phone app and take
      spots.
    </ConfirmDialog>
  );
}

export function DisableDialog({ onClose }: Props): ReactNode {
  const setEnabled = useSetEnabled();
  return (
    <ConfirmDialog
      confirmLabel="Disable department"
      input={false}
      onClose={onClose}
      title="Disable the department?"
      write={setEnabled}
    >
      Members and officers lose their access until you enable it again. The roster and the schedule
      are kept.
    </ConfirmDialog>
  );
}
