import type { Tx } from '../../db/transaction';
import { getTrade, lockPartiesAndSpots, type TradeRow } from './queries';

/** Locks the giver, the picker and the spots. A trade changes only under its spots' locks. */
export function lockTrade(
  tx: Tx,
  tradeId: string,
  pickerId: string | null = null,
): Promise<TradeRow> {
  lockPartiesAndSpots(tx, tradeId, pickerId);
  return getTrade(tx, tradeId);
}
