import Lock from 'lucide-react-native/icons/lock';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';

import { AppText, Button } from '@/components/atoms';
import { ButtonPair, IconLine, SpotCard, SwapLine } from '@/components/molecules';
import { useDepartment } from '@/context/DepartmentContext';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import { buttonLabelFor, type TradeIntent } from '@/utils/trades/intent';
import type { Trade } from '@rigseat/domain';

type Props = { trade: Trade; onIntent: (intent: TradeIntent) => void };

function Answers({ trade, onIntent }: Props): ReactNode {
  const { requiresTradeApproval } = useDepartment();
  const isOffline = useIsOffline();
  const buttonFor = (intent: TradeIntent) => ({
    label: buttonLabelFor(intent),
    disabled: isOffline,
    onPress: () => onIntent(intent),
  });
  const pickUp = buttonFor({ action: 'pick-up', trade });
  const turnDown = buttonFor({ action: 'turn-down', trade });

  if (trade.refusal) return <Button {...turnDown} variant="outlined" />;

  return (
    <>
      {trade.isToOnePerson ? <ButtonPair no={turnDown} yes={pickUp} /> : <Button {...pickUp} />}
      {requiresTradeApproval && (
        <AppText centered tone="quiet" variant="caption">
          An officer must approve this trade.
        </AppText>
      )}
    </>
  );
}

export function GiveawayCard({ trade, onIntent }: Props): ReactNode {
  const mayAnswer = trade.isToOnePerson || !trade.refusal;

  return (
    <SpotCard
      actions={mayAnswer && <Answers onIntent={onIntent} trade={trade} />}
      spot={trade.spot}
    >
      <IconLine icon={User} text={`From ${trade.fromName}`} />
      <SwapLine trade={trade} />
      {trade.refusal && <IconLine icon={Lock} text={trade.refusal.message} tone="quiet" />}
    </SpotCard>
  );
}
