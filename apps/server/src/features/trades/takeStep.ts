import { stateAfter, stateAt, tradeChanged, type TradeStep } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import type { Caller } from '../sessions/authenticate';
import { announceStep } from './announceStep';
import { type TradeRow, updateLiveTrade } from './queries';

/** Moves a locked trade along the table of steps, or refuses because it has moved on. */
export async function takeStep(
  tx: Tx,
  caller: Caller,
  trade: TradeRow,
  step: TradeStep,
  reason?: string,
): Promise<void> {
  const before = stateAt(trade, tx.now);
  const state = stateAfter(before, step);
  if (!state) throw new Refused(tradeChanged(before));

  const isOpenToAll = state === 'offered' && !trade.isToOnePerson;
  const toMemberId = isOpenToAll ? null : trade.toMemberId;
  updateLiveTrade(tx, { ...trade, state, toMemberId, declineReason: reason ?? null });
  await announceStep(tx, trade, { step, actorId: caller.memberId, reason });
}
