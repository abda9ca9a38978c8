import { describeSpot, findPartRefusal, hoursToTake, type Part, type Shift } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { loadCandidate, refusalFor } from '../eligibility/candidates';
import { recordHistory } from '../history/queries';
import { findPart } from '../parts/findPart';
import { shrinkSpot } from '../parts/splitSpot';
import { readShift } from '../schedule/readShift';
import type { Caller } from '../sessions/authenticate';
import { changeAssignees } from './changeAssignees';
import { lockPeopleThenSpots } from './queries';
import { shiftHoursOf } from './shiftHoursOf';

export async function signUp(tx: Tx, caller: Caller, spotId: string, part: Part): Promise<Shift> {
  lockPeopleThenSpots(tx, [caller.memberId], [spotId]);
  const { spot, wanted } = await findPart(tx, spotId, part);
  const isRepeat = spot.assigneeId === caller.memberId;
  if (isRepeat) return readShift(tx, caller, spot.shiftId);

  const candidate = await loadCandidate(tx, shiftHoursOf(spot), caller.memberId);
  // On a shift that is under way, this can be less than was asked for.
  const taken = hoursToTake(wanted, candidate, tx.now);
  const refusal =
    refusalFor(tx, candidate, taken, 'self') ?? findPartRefusal(spot, wanted, tx.department);
  if (refusal) throw new Refused(refusal);

  await shrinkSpot(tx, spot, taken);
  await changeAssignees(tx, [{ spot, memberId: caller.memberId, isOwnSignUp: true }]);
  recordHistory(tx, {
    actorId: caller.memberId,
    summary: `Signed up for ${describeSpot(taken, tx.department.timezone)}`,
  });
  const holder = { ...candidate, heldSpots: [...candidate.heldSpots, taken] };
  return readShift(tx, caller, spot.shiftId, holder);
}
