import type { Trade } from '@rigseat/domain';

/** The officer is part of this trade, so another must decide it. */
export function isOwnTrade(trade: Trade): boolean {
  return trade.refusal?.code === 'own_trade';
}
