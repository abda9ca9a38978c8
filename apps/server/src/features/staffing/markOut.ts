import {
  describeSpot,
  type MarkedOut,
  type ReleaseBody,
  remainderOf,
  shiftEnded,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { vacateHours } from '../parts/vacateHours';
import { readShift } from '../schedule/readShift';
import type { Caller } from '../sessions/authenticate';
import { announceChange } from './announceChange';
import { lockHeldSpot } from './lockHeldSpot';
import { insertAbsence } from './queries';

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
  announceChange(tx, caller, {
    memberId: spot.assigneeId,
    spot: opened,
    summary: `Marked ${spot.assigneeName} out`,
    title: 'You were marked out',
    details: describeSpot(opened, tx.department.timezone),
    reason,
  });
  return { shift: await readShift(tx, caller, spot.shiftId), openSpotId: opened.id };
}
