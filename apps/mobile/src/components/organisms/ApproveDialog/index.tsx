import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/molecules';
import { useDepartment } from '@/context/DepartmentContext';
import type { PendingTrade } from '@/data/services/trades';
import { useApproveTrade } from '@/hooks/trades/useTradeWrites';
import { describeSpot } from '@rigseat/domain';

type Props = { trade: PendingTrade; onClose: () => void };

function describeOutcome(
  { spot, returnSpot, fromName, toName }: PendingTrade,
  zone: string,
): string {
  const taken = `${toName} takes ${describeSpot(spot, zone)}`;
  if (!returnSpot) return `${taken}.\n\n${fromName} is then off that shift.`;
  return `${taken}.\n\n${fromName} takes ${describeSpot(returnSpot, zone)}.`;
}

export function ApproveDialog({ trade, onClose }: Props): ReactNode {
  const { timezone } = useDepartment();
  const approve = useApproveTrade();

  return (
    <ConfirmDialog
      cancelLabel={approve.error ? 'Close' : 'Not now'}
      confirmLabel="Yes, approve"
      message={describeOutcome(trade, timezone)}
      onCancel={onClose}
      onConfirm={() => approve.run({ tradeId: trade.id, toMemberId: trade.toMemberId }, onClose)}
      title="Approve this trade?"
      write={approve}
    />
  );
}
