import type { Tx } from '../../db/transaction';
import type { Caller } from '../sessions/authenticate';
import { changeAssignees } from '../spots/changeAssignees';
import type { TradeRow } from './queries';
import { takeStep } from './takeStep';

export async function completeTrade(
  tx: Tx,
  caller: Caller,
  trade: TradeRow,
  step: 'completed' | 'approved',
): Promise<void> {
  // The step comes first, because a spot that changes hands cancels any trade that is still live.
  await takeStep(tx, caller, trade, step);

  const changes = [{ spot: trade.spot, memberId: trade.toMemberId }];
  if (trade.returnSpot) changes.push({ spot: trade.returnSpot, memberId: trade.fromMemberId });
  await changeAssignees(tx, changes);
}
