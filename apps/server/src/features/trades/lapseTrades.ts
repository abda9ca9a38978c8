import type { Tx } from '../../db/transaction';
import { announceStep } from './announceStep';
import { cancelLiveTrade, listLiveTradesOn, type TradeRow } from './queries';

export async function lapseTrade(
  tx: Tx,
  trade: TradeRow,
  reason: string,
  alreadyTold: (string | null)[] = [],
): Promise<void> {
  // A swap can lapse from either of its spots at once, and only the first to arrive says so.
  const wasLive = await cancelLiveTrade(tx, trade.id);
  if (wasLive)
    await announceStep(tx, trade, { step: 'lapsed', actorId: null, reason, alreadyTold });
}

/** Cancels the live trades of locked spots. Their assignees know why, so only the other side is told. */
export async function lapseTradesOn(
  tx: Tx,
  spots: { id: string; assigneeId: string | null }[],
  reason: string,
): Promise<void> {
  const assigneeIds = spots.map((spot) => spot.assigneeId);
  const trades = await listLiveTradesOn(
    tx,
    spots.map((spot) => spot.id),
  );
  for (const trade of trades) await lapseTrade(tx, trade, reason, assigneeIds);
}
