import type { ReactNode } from 'react';

import { AppText } from '@/components/atoms';
import { SpotHeading } from '@/components/molecules';
import type { PendingTrade } from '@/data/services/trades';
import { useDeclineTrade } from '@/hooks/trades/useTradeWrites';

import { ReasonSheet } from '../ReasonSheet';

type Props = { trade: PendingTrade; onClose: () => void };

export function DeclineSheet({ trade, onClose }: Props): ReactNode {
  const decline = useDeclineTrade();
  const { id: tradeId, spot, fromName, toName, toMemberId } = trade;

  return (
    <ReasonSheet
      confirmLabel="Decline trade"
      destructive
      hint={`${toName} and ${fromName} will read this.`}
      needsReason
      onClose={onClose}
      onConfirm={(reason) => decline.run({ tradeId, toMemberId, reason }, onClose)}
      title="Decline this trade?"
      write={decline}
    >
      <SpotHeading spot={{ ...spot, assigneeName: fromName }} />
      <AppText tone="quiet">They keep the shift, and it goes back on offer.</AppText>
    </ReasonSheet>
  );
}
