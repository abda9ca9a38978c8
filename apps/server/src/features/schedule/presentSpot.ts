import {
  type Candidate,
  hoursToTake,
  isLive,
  isOfficer,
  releaseDeadline,
  type Spot,
  type SpotOffer,
  stateAt,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { refusalFor } from '../eligibility/candidates';
import type { Caller } from '../sessions/authenticate';
import type { SpotRow } from '../spots/queries';
import { maySee, type Parties } from '../trades/parties';
import type { TradeRow } from '../trades/queries';
import { findPickUpRefusal } from '../trades/refusals';

export type Viewer = { caller: Caller; candidate: Candidate; parties: Parties };

export function presentSpot(
  tx: Tx,
  viewer: Viewer,
  row: SpotRow,
  trade: TradeRow | undefined,
): Spot {
  const spot: Spot = {
    id: row.id,
    seatId: row.seatId,
    shiftId: row.shiftId,
    start: row.start,
    end: row.end,
    label: row.label,
    requiredQuals: row.requiredQuals,
    required: row.required,
    assigneeId: row.assigneeId,
    assigneeName: row.assigneeName,
    refusal: refusalFor(tx, viewer.candidate, hoursToTake(row, viewer.candidate, tx.now), 'self'),
  };
  const isOwn = row.assigneeId === viewer.caller.memberId;

  if (trade) spot.offer = presentOffer(tx, viewer, trade);
  if (row.flag) spot.flag = row.flag;
  if (row.clockedInAt && (isOwn || isOfficer(viewer.caller.role))) {
    spot.clockedInAt = row.clockedInAt;
    spot.endedAt = row.endedAt ?? undefined;
    spot.hasReport = row.hasReport;
  }
  if (isOwn) {
    const deadline = releaseDeadline(row, tx.department.withdrawCutoffHours);
    if (deadline && tx.now < deadline) spot.releaseUntil = deadline;
  }
  return spot;
}

function presentOffer(tx: Tx, { caller, parties }: Viewer, trade: TradeRow): SpotOffer | undefined {
  const state = stateAt(trade, tx.now);
  if (!isLive(state) || !maySee(caller, trade)) return undefined;
  return {
    tradeId: trade.id,
    state,
    toMemberId: trade.toMemberId,
    isSwap: trade.returnSpot !== null,
    refusal: findPickUpRefusal(tx, caller, trade, parties),
  };
}
