import type { TradeAction } from '@/data/services/trades';
import type { Trade } from '@rigseat/domain';

/** What a member has tapped and not yet confirmed. */
export type TradeIntent = { action: TradeAction; trade: Pick<Trade, 'id' | 'spot' | 'returnSpot'> };
