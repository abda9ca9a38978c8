import {
  type ClockIn,
  clockInNotOpen,
  clockInWindow,
  notYourSpot,
  shiftEnded,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { joinParts } from '../parts/joinParts';
import type { Caller } from '../sessions/authenticate';
import { getSpot, lockPeopleThenSpots } from '../spots/queries';
import { lapseTradesOn } from '../trades/lapseTrades';
import { findClockIn, insertClockIn } from './queries';

export async function clockIn(tx: Tx, caller: Caller, spotId: string): Promise<ClockIn> {
  lockPeopleThenSpots(tx, [caller.memberId], [spotId]);
  const holder = { spotId, memberId: caller.memberId };
  const earlier = await findClockIn(tx, holder);
  if (earlier) return earlier;

  const spot = await getSpot(tx, spotId);
  const { clockInWindowMin } = tx.department;
  const window = clockInWindow(spot, clockInWindowMin);
  if (spot.assigneeId !== caller.memberId) throw new Refused(notYourSpot());
  if (tx.now < window.start) throw new Refused(clockInNotOpen(clockInWindowMin));
  if (tx.now >= window.end) throw new Refused(shiftEnded());

  await lapseTradesOn(tx, [spot], `${caller.displayName} clocked in`);
  const added = await insertClockIn(tx, holder);
  if (spot.end < spot.shiftEnd) await joinParts(tx, spot);
  return added;
}
