import { localDate, type Shift } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import type { Caller } from '../sessions/authenticate';
import { loadParties, partyOf } from '../trades/parties';
import { presentSpot } from './presentSpot';
import type { ScheduleRows } from './scheduleRows';

/** The shifts as this caller sees them now, with the reason for each spot that they may not take. */
export async function presentShifts(
  tx: Tx,
  caller: Caller,
  { shifts, trades }: ScheduleRows,
): Promise<Shift[]> {
  if (shifts.length === 0) return [];

  const hours = shifts.map(([spot]) => ({ start: spot.shiftStart, end: spot.shiftEnd }));
  const offersToCaller = [...trades.values()].filter(
    (trade) => trade.toMemberId === caller.memberId,
  );
  const parties = await loadParties(tx, caller, offersToCaller, hours);
  const viewer = { caller, candidate: partyOf(parties, caller.memberId), parties };

  return shifts.map((spots) => {
    const [first] = spots;
    return {
      id: first.shiftId,
      departmentId: tx.department.id,
      name: first.shiftName,
      station: first.station,
      date: localDate(first.shiftStart, tx.department.timezone),
      start: first.shiftStart,
      end: first.shiftEnd,
      isHomeShift: first.isHomeShift,
      spots: spots.map((spot) => presentSpot(tx, viewer, spot, trades.get(spot.id))),
    };
  });
}
