import type { ReactNode } from 'react';

import { AppText, Button } from '@/components/atoms';
import { SpotCard, SwapLine } from '@/components/molecules';
import { useCurrentMember } from '@/context/DepartmentContext';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import { buttonLabelFor, type TradeIntent } from '@/utils/trades/intent';
import type { MyTrade } from '@/utils/trades/standing';

import { GiveawayCard } from '../GiveawayCard';

type Props = MyTrade & { onIntent: (intent: TradeIntent) => void };

export function MyTradeCard({ trade, standing, note, onIntent }: Props): ReactNode {
  const isOffline = useIsOffline();
  const isGiver = trade.fromMemberId === useCurrentMember().memberId;
  if (standing === 'offered' && !isGiver) return <GiveawayCard onIntent={onIntent} trade={trade} />;

  const intent: TradeIntent = { action: isGiver ? 'cancel' : 'back-out', trade };
  const mayTakeBack = standing === (isGiver ? 'offered' : 'pending');
  const takeBack = mayTakeBack && (
    <Button
      disabled={isOffline}
      label={buttonLabelFor(intent)}
      onPress={() => onIntent(intent)}
      variant="outlined"
    />
  );

  return (
    <SpotCard actions={takeBack} spot={trade.spot}>
      <AppText tone={standing === 'declined' ? 'text' : 'quiet'}>{note}</AppText>
      <SwapLine trade={trade} />
    </SpotCard>
  );
}
