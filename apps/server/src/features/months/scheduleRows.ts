import { LRUCache } from 'lru-cache';

import { groupBy, hoursOfMonth } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { listSpotsDuring, type SpotRow } from '../spots/queries';
import { listLiveTradesOn, type TradeRow } from '../trades/queries';

/** Some shifts as they are for everyone: each shift's spots, and the live trade of a spot. */
export type ScheduleRows = { shifts: [SpotRow, ...SpotRow[]][]; trades: Map<string, TradeRow> };

export async function withTrades(tx: Tx, spots: SpotRow[]): Promise<ScheduleRows> {
  const trades = await listLiveTradesOn(
    tx,
    spots.map(({ id }) => id),
  );
  return {
    shifts: [...groupBy(spots, (spot) => spot.shiftId).values()],
    trades: new Map(trades.map((trade) => [trade.spotId, trade])),
  };
}

const MOST_SAVED_SPOTS = 60_000;

const savedMonths = new LRUCache<string, ScheduleRows & { version: string }>({
  maxSize: MOST_SAVED_SPOTS,
});

/** Only rows are saved. Reasons depend on the clock and on other departments, so they never are. */
export async function rowsOfMonth(tx: Tx, month: string, station = ''): Promise<ScheduleRows> {
  const key = `${tx.department.id} ${month} ${station}`;
  const saved = savedMonths.get(key);
  if (saved?.version === tx.scheduleVersion) return saved;

  const spots = await listSpotsDuring(tx, hoursOfMonth(month, tx.department.timezone), station);
  const rows = await withTrades(tx, spots);
  savedMonths.set(key, { ...rows, version: tx.scheduleVersion }, { size: spots.length + 1 });
  return rows;
}
