import type { TradeStep } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { sendAlerts } from '../alerts/sendAlerts';
import { recordHistory } from '../history/queries';
import { listOfficerIds } from '../members/queries';
import { insertTradeEvent, type TradeRow } from './queries';
import { decidersOf } from './refusals';
import { describeTrade, stepTitle } from './wording';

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
  insertTradeEvent(tx, trade, { step, actorId, reason });
  recordHistory(tx, { actorId, summary: `${title}: ${description}`, reason });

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
  sendAlerts(tx, alerts);
}
