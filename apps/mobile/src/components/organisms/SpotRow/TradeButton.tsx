import type { ReactNode } from 'react';

import { Button } from '@/components/atoms';
import type { TradeAction } from '@/data/services/trades';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import type { OpenSheet } from '@/utils/spots/spotActions';
import type { TradeIntent } from '@/utils/trades/intent';
import type { Refusal } from '@rigseat/domain';

const labels: Record<TradeAction, string> = {
  'pick-up': 'Pick up',
  'turn-down': 'Turn down',
  'back-out': 'Back out',
  cancel: 'Cancel offer',
};

type Props = TradeIntent & { refusal?: Refusal | null; onOpen: OpenSheet };

export function TradeButton({ action, trade, refusal, onOpen }: Props): ReactNode {
  const isOffline = useIsOffline();
  const isPickUp = action === 'pick-up';

  return (
    <Button
      accessibilityHint={trade.spot.label}
      disabled={isOffline}
      label={isPickUp && trade.returnSpot ? 'Accept swap' : labels[action]}
      lockedReason={refusal?.message}
      onPress={() => onOpen({ name: 'trade', action, trade })}
      variant={isPickUp ? 'filled' : 'outlined'}
    />
  );
}
