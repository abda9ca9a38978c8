import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/molecules';
import { useDepartment } from '@/context/DepartmentContext';
import { useRelease } from '@/hooks/staffing/useRelease';
import type { FilledSpot } from '@/utils/spots/shiftSpots';
import { describeSpot } from '@rigseat/domain';

import type { SheetProps } from '../types';

type Props = SheetProps<FilledSpot> & { isUndo: boolean };

export function WithdrawDialog({ spot, isUndo, onClose }: Props): ReactNode {
  const { timezone } = useDepartment();
  const release = useRelease();

  return (
    <ConfirmDialog
      cancelLabel="Keep the shift"
      confirmLabel={isUndo ? 'Yes, undo' : 'Yes, withdraw'}
      destructive
      message={`${describeSpot(spot, timezone)}.\n\nThe spot opens for others to take.`}
      onCancel={onClose}
      onConfirm={() => release.run({ spotId: spot.id, memberId: spot.assigneeId }, onClose)}
      title={isUndo ? 'Undo your sign-up?' : 'Withdraw from this shift?'}
      write={release}
    />
  );
}
