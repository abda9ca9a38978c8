import {
  describeSpot,
  earlierOf,
  type Hours,
  hoursToFill,
  laterOf,
  type MoveBody,
  movedOff,
  overlaps,
  remainderOf,
  scheduleChanged,
  type Shift,
  shiftEnded,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { alertOpenSpots } from '../alerts/alertOpenSpots';
import { saveClockIn } from '../duty/queries';
import { loadCandidate } from '../eligibility/candidates';
import { shrinkSpot } from '../parts/splitSpot';
import { vacateHours } from '../parts/vacateHours';
import { readShift } from '../schedule/readShift';
import type { Caller } from '../sessions/authenticate';
import { changeAssignees } from '../spots/changeAssignees';
import { getSpot, lockPeopleThenSpots, type SpotRow } from '../spots/queries';
import { announceChange } from './announceChange';
import { checkPlacement } from './checkPlacement';

export async function moveMember(
  tx: Tx,
  caller: Caller,
  toSpotId: string,
  move: MoveBody,
): Promise<Shift> {
  lockPeopleThenSpots(tx, [move.memberId], [toSpotId, move.fromSpotId]);
  const gap = await getSpot(tx, toSpotId);
  const opened = await moveInto(tx, caller, gap, move);
  await alertOpenSpots(tx, [opened], [move.memberId, caller.memberId]);
  return readShift(tx, caller, gap.shiftId);
}

/** With the member and both spots locked. Returns the hours that they leave open. */
export async function moveInto(
  tx: Tx,
  caller: Caller,
  gap: SpotRow,
  move: MoveBody,
): Promise<SpotRow> {
  const { memberId, reason } = move;
  const from = await getSpot(tx, move.fromSpotId);
  if (from.assigneeId !== memberId) throw new Refused(scheduleChanged());
  if (tx.now >= from.end) throw new Refused(shiftEnded());

  const to = hoursToFill(gap, tx.now);
  const candidate = movedOff(await loadCandidate(tx, to, memberId), from.id, to);
  const overrideNote = checkPlacement(tx, candidate, to, move);

  const opened = await vacateHours(tx, from, hoursGivenUp(tx, from, to));
  await shrinkSpot(tx, gap, to);
  await changeAssignees(tx, [{ spot: gap, memberId }]);
  await carryClockIn(tx, memberId, from, to);

  const { timezone } = tx.department;
  announceChange(tx, caller, {
    memberId,
    spot: to,
    summary: `Moved ${candidate.displayName}${overrideNote}`,
    title: `You were moved to ${to.label}`,
    details: `${describeSpot(to, timezone)}, in place of ${describeSpot(opened, timezone)}`,
    reason,
  });
  return opened;
}

/** The hours that the two spots share or, in a move to another time, all that remain. */
function hoursGivenUp(tx: Tx, from: SpotRow, to: SpotRow): Hours {
  if (!overlaps(from, to)) return remainderOf(from, tx.now);
  return { start: laterOf(from.start, to.start), end: earlierOf(from.end, to.end) };
}

/** Someone who is already at a station does not clock in again. */
async function carryClockIn(tx: Tx, memberId: string, from: SpotRow, to: SpotRow): Promise<void> {
  if (!from.clockedInAt || from.hasReport || from.isHomeShift) return;
  const at = to.start === from.start ? from.clockedInAt : laterOf(to.start, from.clockedInAt);
  if (at <= tx.now) await saveClockIn(tx, { spotId: to.id, memberId, at });
}
