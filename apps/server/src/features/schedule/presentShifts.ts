import { localDate, type Shift } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import type { RosterCandidate } from '../eligibility/candidates';
import type { Caller } from '../sessions/authenticate';
import type { SpotRow } from '../spots/queries';
import { shiftHoursOf } from '../spots/shiftHoursOf';
import { loadParties, partyOf } from '../trades/parties';
import { spotFacts, spotView, type Viewer } from './presentSpot';
import type { ScheduleRows } from './scheduleRows';

/** The shifts as this caller sees them now, with the reason for each spot that they may not take. */
export async function presentShifts(
  tx: Tx,
  caller: Caller,
  rows: ScheduleRows,
  known?: RosterCandidate,
): Promise<Shift[]> {
  if (rows.shifts.length === 0) return [];

  const viewer = await loadViewer(tx, caller, rows, known);
  return rows.shifts.map((spots) => ({
    ...shiftFacts(tx, spots[0]),
    spots: spots.map((spot) => ({
      ...spotFacts(spot),
      ...spotView(tx, viewer, spot, rows.trades),
    })),
  }));
}

export async function loadViewer(
  tx: Tx,
  caller: Caller,
  rows: ScheduleRows,
  known?: RosterCandidate,
): Promise<Viewer> {
  const hours = rows.shifts.map(([spot]) => shiftHoursOf(spot));
  const offersToCaller = [...rows.trades.values()].filter(
    (trade) => trade.toMemberId === caller.memberId,
  );
  const parties =
    known && offersToCaller.length === 0
      ? new Map([[known.id, known]])
      : await loadParties(tx, caller, offersToCaller, hours);
  return { caller, candidate: partyOf(parties, caller.memberId), parties };
}

export function shiftFacts(tx: Tx, anySpot: SpotRow): Omit<Shift, 'spots'> {
  return {
    id: anySpot.shiftId,
    departmentId: tx.department.id,
    name: anySpot.shiftName,
    station: anySpot.station,
    date: localDate(anySpot.shiftStart, tx.department.timezone),
    start: anySpot.shiftStart,
    end: anySpot.shiftEnd,
    isHomeShift: anySpot.isHomeShift,
  };
}
