import { stateAt, type Trade } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import type { Caller } from '../sessions/authenticate';
import { completeTrade } from './completeTrade';
import { lockTrade } from './lockTrade';
import { loadParties } from './parties';
import { readTrade } from './readTrades';
import { findPickUpRefusal } from './refusals';
import { takeStep } from './takeStep';

export async function pickUp(tx: Tx, caller: Caller, tradeId: string): Promise<Trade> {
  const trade = await lockTrade(tx, tradeId, caller.memberId);
  const isTaken = ['pending', 'completed'].includes(stateAt(trade, tx.now));
  const isRepeat = isTaken && trade.toMemberId === caller.memberId;
  if (isRepeat) return readTrade(tx, caller, tradeId);

  const refusal = findPickUpRefusal(tx, caller, trade, await loadParties(tx, caller, [trade]));
  if (refusal) throw new Refused(refusal);

  const picked = { ...trade, toMemberId: caller.memberId, toName: caller.displayName };
  if (tx.department.requiresTradeApproval) await takeStep(tx, caller, picked, 'pickedUp');
  else await completeTrade(tx, caller, picked, 'completed');
  return readTrade(tx, caller, tradeId);
}
