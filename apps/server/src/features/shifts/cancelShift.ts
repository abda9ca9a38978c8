import { countOf, describeSpot } from '@rigseat/domain';
import type { CancelShiftQuery } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { recordHistory } from '../history/queries';
import type { Caller } from '../sessions/authenticate';
import { changeAssignees } from '../spots/changeAssignees';
import type { SpotRow } from '../spots/queries';
import { markCancelled } from './editQueries';
import { refuseIfWorked } from './refuseIfWorked';
import { sendNotices } from './sendNotices';
import { describeShift, idsInScope, lockShifts, pickShift, type WholeShift } from './wholeShifts';

export async function cancelShift(
  tx: Tx,
  caller: Caller,
  shiftId: string,
  { scope, reason }: CancelShiftQuery,
): Promise<void> {
  const shifts = await cancelShifts(tx, await idsInScope(tx, shiftId, scope), reason);
  const first = describeShift(pickShift(shifts, shiftId), tx.department.timezone);
  const later = shifts.length > 1 ? `, and ${countOf(shifts.length - 1, 'later shift')}` : '';
  await recordHistory(tx, {
    actorId: caller.memberId,
    summary: `Cancelled the shift ${first}${later}`,
    reason,
  });
}

/** Returns the shifts as they were. */
export async function cancelShifts(
  tx: Tx,
  shiftIds: string[],
  reason?: string,
): Promise<WholeShift[]> {
  const shifts = await lockShifts(tx, shiftIds);
  const spots = shifts.flatMap((shift) => shift.spots);
  await refuseIfWorked(tx, spots);

  await emptySpots(tx, spots);
  await markCancelled(tx, shiftIds);

  const notices = spots.map((spot) => ({
    memberId: spot.assigneeId,
    shiftId: spot.shiftId,
    line: describeSpot(spot, tx.department.timezone),
  }));
  await sendNotices(tx, 'cancelled', notices, reason);
  return shifts;
}

export async function emptySpots(tx: Tx, spots: SpotRow[]): Promise<void> {
  const held = spots.filter((spot) => spot.assigneeId !== null);
  await changeAssignees(
    tx,
    held.map((spot) => ({ spot, memberId: null })),
  );
}
