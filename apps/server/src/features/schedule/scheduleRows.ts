import { groupBy } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import type { SpotRow } from '../spots/queries';
import { listLiveOffersOf, type TradeRow } from '../trades/queries';

/** Some shifts as they are for everyone: each shift's spots, and the live trade of a spot. */
export type ScheduleRows = { shifts: [SpotRow, ...SpotRow[]][]; trades: Map<string, TradeRow> };

export async function withTrades(tx: Tx, spots: SpotRow[]): Promise<ScheduleRows> {
  const trades = await listLiveOffersOf(tx, spots);
  return {
    shifts: [...groupBy(spots, (spot) => spot.shiftId).values()],
    trades: new Map(trades.map((trade) => [trade.spotId, trade])),
  };
}
