import { describeSpot } from '@rigseat/domain';
import type { CancelShiftQuery } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { recordHistory } from '../history/queries';
import type { Caller } from '../sessions/authenticate';
import { changeAssignees } from '../spots/changeAssignees';
import type { SpotRow } from '../spots/queries';
import { markCancelled } from './editQueries';
import { refuseIfWorked } from './refuseIfWorked';
import { sendShiftNews } from './sendShiftNews';
import { andLater, describeShift, idsInScope, lockShifts, pickShift } from './wholeShifts';

export async function cancelShift(
  tx: Tx,
  caller: Caller,
  shiftId: string,
  { scope, reason }: CancelShiftQuery,
): Promise<void> {
  const { timezone } = tx.department;
  const shifts = await lockShifts(tx, await idsInScope(tx, shiftId, scope));
  const chosen = pickShift(shifts, shiftId);
  const spots = shifts.flatMap((shift) => shift.spots);
  await refuseIfWorked(tx, spots);

  await emptySpots(tx, spots);
  await markCancelled(
    tx,
    shifts.map(({ id }) => id),
  );

  const news = spots.map((spot) => ({
    memberId: spot.assigneeId,
    shiftId: spot.shiftId,
    line: describeSpot(spot, timezone),
  }));
  sendShiftNews(tx, 'cancelled', news, reason);
  recordHistory(tx, {
    actorId: caller.memberId,
    summary: `Cancelled the shift ${describeShift(chosen, timezone)}${andLater(shifts)}`,
    reason,
  });
}

export async function emptySpots(tx: Tx, spots: SpotRow[]): Promise<void> {
  const held = spots.filter((spot) => spot.assigneeId !== null);
  await changeAssignees(
    tx,
    held.map((spot) => ({ spot, memberId: null })),
  );
}
