import {
  addTime,
  DAY,
  isOfficer,
  notFound,
  type Reason,
  soonestFirst,
  stateAt,
  type Trade,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { listOfficerIds } from '../members/queries';
import type { Caller } from '../sessions/authenticate';
import { toSpotSummary } from '../spots/toSpotSummary';
import { loadParties, maySee } from './parties';
import { getTrade, listLiveTrades, listTradesOf, type TradeRow } from './queries';
import { findDeciderRefusal, findExchangeRefusal, findPickUpRefusal } from './refusals';

const ENDED_TRADES_SHOWN_FOR = 60 * DAY;

/** The trades as this caller sees them now, soonest shift first. */
async function presentTrades(tx: Tx, caller: Caller, trades: TradeRow[]): Promise<Trade[]> {
  const offers = trades.filter((trade) => stateAt(trade, tx.now) === 'offered');
  const toDecide = trades.filter(
    (trade) => stateAt(trade, tx.now) === 'pending' && isOfficer(caller.role),
  );
  const parties = await loadParties(tx, caller, [...offers, ...toDecide]);
  const officerIds = toDecide.length > 0 ? await listOfficerIds(tx) : [];

  function refusalOf(trade: TradeRow): Reason | null {
    if (!toDecide.includes(trade)) return findPickUpRefusal(tx, caller, trade, parties);
    return (
      findDeciderRefusal(caller, trade, officerIds) ??
      findExchangeRefusal(tx, caller, trade, parties)
    );
  }

  return trades
    .toSorted((a, b) => soonestFirst(a.spot, b.spot))
    .map((trade) => ({
      ...trade,
      state: stateAt(trade, tx.now),
      spot: toSpotSummary(trade.spot),
      returnSpot: trade.returnSpot && toSpotSummary(trade.returnSpot),
      refusal: refusalOf(trade),
      ...storyFor(caller, trade),
    }));
}

/** Who was declined, and why, is for that member, the giver and the officers. */
function storyFor(caller: Caller, trade: TradeRow): Pick<Trade, 'history' | 'declineReason'> {
  const seesAll = isOfficer(caller.role) || trade.fromMemberId === caller.memberId;
  const history = trade.history.filter(
    ({ step, pickerId }) => seesAll || step === 'offered' || pickerId === caller.memberId,
  );
  const seesLastStep = history.at(-1) === trade.history.at(-1);
  return { history, declineReason: seesLastStep ? trade.declineReason : null };
}

export async function readTrade(tx: Tx, caller: Caller, tradeId: string): Promise<Trade> {
  const row = await getTrade(tx, tradeId);
  const [trade] = await presentTrades(tx, caller, maySee(caller, row) ? [row] : []);
  if (!trade) throw new Refused(notFound('trade'));
  return trade;
}

export async function readGiveaways(tx: Tx, caller: Caller): Promise<Trade[]> {
  const offers = (await listLiveTrades(tx, 'offered'))
    .filter(
      (trade) => stateAt(trade, tx.now) === 'offered' && trade.fromMemberId !== caller.memberId,
    )
    .filter((trade) => !trade.isToOnePerson || trade.toMemberId === caller.memberId);
  return presentTrades(tx, caller, offers);
}

export async function readApprovals(tx: Tx, caller: Caller): Promise<Trade[]> {
  const trades = await listLiveTrades(tx, 'pending');
  return presentTrades(
    tx,
    caller,
    trades.filter((trade) => stateAt(trade, tx.now) === 'pending'),
  );
}

export async function readMyTrades(tx: Tx, caller: Caller): Promise<Trade[]> {
  const since = addTime(tx.now, -ENDED_TRADES_SHOWN_FOR);
  return presentTrades(tx, caller, await listTradesOf(tx, caller.memberId, since));
}
