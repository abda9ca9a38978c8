import { TextInput } from '@mantine/core';
import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '@/components/molecules';
import { useCancelShift } from '@/hooks/shifts/useShiftWrites';
import { formatDate, LIMITS, type Shift } from '@rigseat/domain';
import type { ShiftScope } from '@rigseat/domain/admin';

import { ScopeChoice } from './ScopeChoice';

export function CancelShiftDialog({
  shift,
  onClose,
}: {
  shift: Shift;
  onClose: () => void;
}): ReactNode {
  const cancel = useCancelShift(shift.id);
  const [scope, setScope] = useState<ShiftScope>('this');
  const [reason, setReason] = useState('');

  return (
    <ConfirmDialog
      cancelLabel="Keep"
      confirmLabel={scope === 'later' ? 'Cancel shifts' : 'Cancel shift'}
      input={{ scope, reason }}
      onClose={onClose}
      title={`Cancel ${shift.name} on ${formatDate(shift.date, 'short')}?`}
      write={cancel}
    >
      <TextInput
        label="Reason (optional)"
        maxLength={LIMITS.messageLength}
        onChange={({ target }) => setReason(target.value)}
        value={reason}
      />
      <ScopeChoice onChange={setScope} shiftId={shift.id} value={scope} />
    </ConfirmDialog>
  );
}
