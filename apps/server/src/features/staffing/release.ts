import {
  describeSpot,
  isOfficer,
  type MarkedOut,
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
import { readShift } from '../months/readShift';
import { joinParts } from '../parts/joinParts';
import { vacateHours } from '../parts/vacateHours';
import type { Caller } from '../sessions/authenticate';
import { announceChange } from './announceChange';
import { type HeldSpotRow, lockHeldSpot } from './lockHeldSpot';
import { insertAbsence } from './queries';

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

  await announceChange(tx, caller, {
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

/** Sends no open-spot alert, because the officer goes on to ask for help. */
export async function markOut(
  tx: Tx,
  caller: Caller,
  spotId: string,
  { memberId, reason }: ReleaseBody,
): Promise<MarkedOut> {
  const spot = await lockHeldSpot(tx, spotId, memberId);
  if (tx.now >= spot.end) throw new Refused(shiftEnded());

  const opened = await vacateHours(tx, spot, remainderOf(spot, tx.now));
  await insertAbsence(tx, spot.assigneeId, opened);
  await announceChange(tx, caller, {
    memberId: spot.assigneeId,
    spot: opened,
    summary: `Marked ${spot.assigneeName} out`,
    title: 'You were marked out',
    details: describeSpot(opened, tx.department.timezone),
    reason,
  });
  return { shift: await readShift(tx, caller, spot.shiftId), openSpotId: opened.id };
}

function mayStillLeave(tx: Tx, spot: HeldSpotRow): boolean {
  const deadline = releaseDeadline(spot, tx.department.withdrawCutoffHours);
  return deadline !== null && tx.now < deadline;
}
