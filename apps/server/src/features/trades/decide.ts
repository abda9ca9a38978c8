import {
  type ApproveBody,
  type DeclineBody,
  stateAt,
  type Trade,
  tradeChanged,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { listOfficerIds } from '../members/queries';
import type { Caller } from '../sessions/authenticate';
import { completeTrade } from './completeTrade';
import { lockTrade } from './lockTrade';
import { loadParties } from './parties';
import type { TradeRow } from './queries';
import { readTrade } from './readTrades';
import { findDeciderRefusal, findExchangeRefusal } from './refusals';
import { takeStep } from './takeStep';

export async function approve(
  tx: Tx,
  caller: Caller,
  tradeId: string,
  decision: ApproveBody,
): Promise<Trade> {
  const trade = await lockForDecision(tx, caller, tradeId, decision.toMemberId);
  const refusal = findExchangeRefusal(tx, caller, trade, await loadParties(tx, caller, [trade]));
  if (refusal) throw new Refused(refusal);

  await completeTrade(tx, caller, trade, 'approved');
  return readTrade(tx, caller, tradeId);
}

export async function decline(
  tx: Tx,
  caller: Caller,
  tradeId: string,
  decision: DeclineBody,
): Promise<Trade> {
  const trade = await lockForDecision(tx, caller, tradeId, decision.toMemberId);
  await takeStep(tx, caller, trade, 'declined', decision.reason);
  return readTrade(tx, caller, tradeId);
}

async function lockForDecision(
  tx: Tx,
  caller: Caller,
  tradeId: string,
  seenPickerId: string,
): Promise<TradeRow> {
  const trade = await lockTrade(tx, tradeId, seenPickerId);
  const state = stateAt(trade, tx.now);
  if (state !== 'pending' || trade.toMemberId !== seenPickerId)
    throw new Refused(tradeChanged(state));

  const refusal = findDeciderRefusal(caller, trade, await listOfficerIds(tx));
  if (refusal) throw new Refused(refusal);
  return trade;
}
