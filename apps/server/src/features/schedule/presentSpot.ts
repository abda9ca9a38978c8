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

export type SpotView = Pick<
  Spot,
  'refusal' | 'offer' | 'clockedInAt' | 'endedAt' | 'hasReport' | 'releaseUntil'
>;

/** The half of a spot that is the same for everyone. */
export function spotFacts(row: SpotRow): Omit<Spot, keyof SpotView> {
  return {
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
    flag: row.flag ?? undefined,
  };
}

/** The half that depends on who looks, and when. */
export function spotView(
  tx: Tx,
  viewer: Viewer,
  row: SpotRow,
  trades: Map<string, TradeRow>,
): SpotView {
  const { caller, candidate } = viewer;
  const isOwn = row.assigneeId === caller.memberId;
  const view: SpotView = {
    refusal: refusalFor(tx, candidate, hoursToTake(row, candidate, tx.now), 'self'),
  };

  const trade = row.hasLiveTrade && trades.get(row.id);
  if (trade) view.offer = presentOffer(tx, viewer, trade);
  if (row.clockedInAt && (isOwn || isOfficer(caller.role))) {
    view.clockedInAt = row.clockedInAt;
    view.endedAt = row.endedAt ?? undefined;
    view.hasReport = row.hasReport;
  }
  if (isOwn) {
    const deadline = releaseDeadline(row, tx.department.withdrawCutoffHours);
    if (deadline && tx.now < deadline) view.releaseUntil = deadline;
  }
  return view;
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
