import type { Tx } from '../../db/transaction';
import { lockPeopleThenSpots } from '../spots/queries';
import { getTrade, type TradeRow } from './queries';

/** Locks the giver, the picker and the spots. A trade changes only under its spots' locks. */
export async function lockTrade(
  tx: Tx,
  tradeId: string,
  pickerId: string | null = null,
): Promise<TradeRow> {
  const { fromMemberId, spotId, returnSpotId } = await getTrade(tx, tradeId);
  lockPeopleThenSpots(tx, [fromMemberId, pickerId], [spotId, returnSpotId]);
  return getTrade(tx, tradeId);
}
