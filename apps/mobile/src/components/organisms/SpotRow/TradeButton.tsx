import type { ReactNode } from 'react';

import { Button } from '@/components/atoms';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import type { OpenSheet } from '@/utils/spots/spotActions';
import { buttonLabelFor, type TradeIntent } from '@/utils/trades/intent';
import type { Refusal } from '@rigseat/domain';

type Props = TradeIntent & { refusal?: Refusal | null; onOpen: OpenSheet };

export function TradeButton({ action, trade, refusal, onOpen }: Props): ReactNode {
  const isOffline = useIsOffline();

  return (
    <Button
      accessibilityHint={trade.spot.label}
      disabled={isOffline}
      label={buttonLabelFor({ action, trade })}
      lockedReason={refusal?.message}
      onPress={() => onOpen({ name: 'trade', action, trade })}
      variant={action === 'pick-up' ? 'filled' : 'outlined'}
    />
  );
}
