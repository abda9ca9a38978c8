import { stateAfter, stateAt, tradeChanged, type TradeStep } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { listOfficerIds } from '../alerts/queries';
import { sendAlerts } from '../alerts/sendAlerts';
import { recordHistory } from '../history/queries';
import type { Caller } from '../sessions/authenticate';
import { decidersOf } from './judge';
import { insertTradeEvent, type TradeRow, updateLiveTrade } from './queries';
import { describeTrade, stepTitle } from './wording';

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
  await updateLiveTrade(tx, { ...trade, state, toMemberId, declineReason: reason ?? null });
  await announceStep(tx, trade, { step, actorId: caller.memberId, reason });
}

type StepTaken = {
  step: TradeStep;
  actorId: string | null;
  reason?: string;
  alreadyTold?: (string | null)[];
};

/** Keeps a step in the history, and tells everyone whom it concerns except the one who took it. */
export async function announceStep(
  tx: Tx,
  trade: TradeRow,
  { step, actorId, reason, alreadyTold = [] }: StepTaken,
): Promise<void> {
  const title = stepTitle(step, trade);
  const description = describeTrade(trade, tx.department.timezone);
  await insertTradeEvent(tx, {
    tradeId: trade.id,
    step,
    at: tx.now,
    actorId,
    pickerId: trade.toMemberId,
    reason,
  });
  await recordHistory(tx, { actorId, summary: `${title}: ${description}`, reason });

  const deciders = step === 'pickedUp' ? decidersOf(trade, await listOfficerIds(tx)) : [];
  const concerned = new Set([trade.fromMemberId, trade.toMemberId, ...deciders]);
  const alerts = [...concerned]
    .filter((memberId) => memberId !== null)
    .filter((memberId) => memberId !== actorId && !alreadyTold.includes(memberId))
    .map((memberId) => ({
      memberId,
      type: 'tradeUpdate' as const,
      title,
      body: reason ? `${description}. “${reason}”` : description,
      shiftId: trade.spot.shiftId,
      spotId: trade.spotId,
    }));
  await sendAlerts(tx, alerts);
}
