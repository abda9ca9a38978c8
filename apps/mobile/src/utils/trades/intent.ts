import type { TradeAction } from '@/data/services/trades';
import type { Trade } from '@rigseat/domain';

/** What a member has tapped and not yet confirmed. */
export type TradeIntent = { action: TradeAction; trade: Pick<Trade, 'id' | 'spot' | 'returnSpot'> };

const labels: Record<TradeAction, string> = {
  'pick-up': 'Pick up',
  'turn-down': 'Turn down',
  'back-out': 'Back out',
  cancel: 'Cancel offer',
};

export function buttonLabelFor({ action, trade }: TradeIntent): string {
  return action === 'pick-up' && trade.returnSpot ? 'Accept swap' : labels[action];
}
