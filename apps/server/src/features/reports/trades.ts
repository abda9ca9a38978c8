import { stateAt, type TradeState } from '@rigseat/domain';
import type { ReportFilter, TradesRow, TradesTotals } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { sumOf } from './figures';
import { type Listing, mapBatches } from './listing';
import { countTrades, type StoredTrade, storedTrades } from './tradeQueries';

const STATE_NAMES: Record<TradeState, TradesRow['state']> = {
  offered: 'Offered',
  pending: 'Pending',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

/** A trade belongs to the day on which the offered spot starts. */
export async function listTrades(
  tx: Tx,
  filter: ReportFilter,
): Promise<Listing<TradesRow, TradesTotals>> {
  const counts = await countTrades(tx, filter);
  const totals = { offered: 0, pending: 0, completed: 0, cancelled: 0 };
  for (const alike of counts) totals[stateAt(alike, tx.now)] += alike.count;

  return {
    totals,
    rowCount: sumOf(counts, 'count'),
    rows: mapBatches(storedTrades(tx, filter), (trades) =>
      trades.map((trade) => presentTrade(tx, trade)),
    ),
  };
}

function presentTrade(tx: Tx, trade: StoredTrade): TradesRow {
  const { spot, returnSpot, ...row } = trade;
  return { ...row, state: STATE_NAMES[stateAt(trade, tx.now)] };
}
