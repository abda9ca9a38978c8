import Lock from 'lucide-react-native/icons/lock';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';

import { ButtonPair, IconLine, SpotCard, SwapLine } from '@/components/molecules';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import { isOwnTrade } from '@/utils/trades/isOwnTrade';
import type { Trade } from '@rigseat/domain';

type Props = { trade: Trade; onApprove: () => void; onDecline: () => void };

export function ApprovalCard({ trade, onApprove, onDecline }: Props): ReactNode {
  const isOffline = useIsOffline();
  const { spot, fromName, toName, refusal } = trade;

  return (
    <SpotCard
      actions={
        <ButtonPair
          no={{ label: 'Decline', disabled: isOffline || isOwnTrade(trade), onPress: onDecline }}
          yes={{ label: 'Approve', disabled: isOffline || refusal !== null, onPress: onApprove }}
        />
      }
      spot={spot}
    >
      <IconLine icon={UserMinus} text={`${fromName} gives it`} />
      <IconLine icon={UserPlus} text={`${toName} takes it`} />
      <SwapLine trade={trade} />
      {refusal && <IconLine icon={Lock} text={refusal.message} tone="warning" />}
    </SpotCard>
  );
}
