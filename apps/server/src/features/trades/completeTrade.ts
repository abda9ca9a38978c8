import type { Tx } from '../../db/transaction';
import type { Caller } from '../sessions/authenticate';
import { updateAssignees } from '../spots/queries';
import type { TradeRow } from './queries';
import { takeStep } from './takeStep';

export async function completeTrade(
  tx: Tx,
  caller: Caller,
  trade: TradeRow,
  step: 'completed' | 'approved',
): Promise<void> {
  await takeStep(tx, caller, trade, step);

  // The spots stay filled and are in no other live trade, so nothing else follows from this.
  const assignees = [{ spotId: trade.spotId, memberId: trade.toMemberId }];
  if (trade.returnSpotId)
    assignees.push({ spotId: trade.returnSpotId, memberId: trade.fromMemberId });
  updateAssignees(tx, assignees);
}
