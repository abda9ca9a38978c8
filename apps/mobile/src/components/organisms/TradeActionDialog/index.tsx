import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/molecules';
import { useDepartment } from '@/context/DepartmentContext';
import { useTradeAction } from '@/hooks/trades/useTradeWrites';
import type { TradeIntent } from '@/utils/trades/intent';

import { questionFor } from './questions';

type Props = { intent: TradeIntent; onClose: () => void };

/** Asks, then acts. Mount it outside the list, so that a refusal outlives the row that it is about. */
export function TradeActionDialog({ intent, onClose }: Props): ReactNode {
  const department = useDepartment();
  const write = useTradeAction(intent.action);

  return (
    <ConfirmDialog
      {...questionFor(intent, department)}
      cancelLabel={write.error ? 'Close' : 'Not now'}
      onCancel={onClose}
      onConfirm={() => write.run(intent.trade.id, onClose)}
      write={write}
    />
  );
}
