import {
  describeSpot,
  isOfficer,
  type ReleaseBody,
  releaseDeadline,
  remainderOf,
  type Shift,
  shiftEnded,
  tooLateToWithdraw,
  wrongRole,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { alertOpenSpots } from '../alerts/alertOpenSpots';
import { listWithdrawals } from '../help/queries';
import { joinParts } from '../parts/joinParts';
import { vacateHours } from '../parts/vacateHours';
import { readShift } from '../schedule/readShift';
import type { Caller } from '../sessions/authenticate';
import { announceChange } from './announceChange';
import { type HeldSpotRow, lockHeldSpot } from './lockHeldSpot';

/** A member's undo or withdrawal, or an officer's release of anyone. */
export async function release(
  tx: Tx,
  caller: Caller,
  spotId: string,
  { memberId, reason }: ReleaseBody,
): Promise<Shift> {
  const spot = await lockHeldSpot(tx, spotId, memberId);
  const isOwn = spot.assigneeId === caller.memberId;
  if (!isOfficer(caller.role) && !isOwn) throw new Refused(wrongRole('officer'));
  if (!isOfficer(caller.role) && !mayStillLeave(tx, spot)) throw new Refused(tooLateToWithdraw());
  if (tx.now >= spot.end) throw new Refused(shiftEnded());

  // An officer who had asked for help is told of the withdrawal itself.
  const alreadyTold = (await listWithdrawals(tx, [spot.id])).map(({ officerId }) => officerId);

  // An undo leaves no trace of the sign-up, even on a shift that is under way.
  const isUndone = isOwn && mayStillLeave(tx, spot);
  const vacated = await vacateHours(tx, spot, isUndone ? spot : remainderOf(spot, tx.now));
  const parts = await joinParts(tx, spot);
  const opened = parts.find((part) => part.end > vacated.start) ?? vacated;

  announceChange(tx, caller, {
    memberId: spot.assigneeId,
    spot: opened,
    summary: isOwn ? 'Withdrew' : `Released ${spot.assigneeName}`,
    title: 'You were released from a shift',
    details: describeSpot(vacated, tx.department.timezone),
    reason,
  });
  await alertOpenSpots(tx, [opened], [spot.assigneeId, caller.memberId, ...alreadyTold]);
  return readShift(tx, caller, spot.shiftId);
}

function mayStillLeave(tx: Tx, spot: HeldSpotRow): boolean {
  const deadline = releaseDeadline(spot, tx.department.withdrawCutoffHours);
  return deadline !== null && tx.now < deadline;
}
