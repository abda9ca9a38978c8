import {
  type AssignBody,
  describeSpot,
  findPartRefusal,
  hoursToTake,
  isOfficer,
  type Shift,
  wrongRole,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { loadCandidate } from '../eligibility/candidates';
import { findPart } from '../parts/findPart';
import { shrinkSpot } from '../parts/splitSpot';
import { readShift } from '../schedule/readShift';
import type { Caller } from '../sessions/authenticate';
import { changeAssignees } from '../spots/changeAssignees';
import { lockPeopleThenSpots } from '../spots/queries';
import { announceChange } from './announceChange';
import { checkPlacement } from './checkPlacement';

export async function assignMember(
  tx: Tx,
  caller: Caller,
  spotId: string,
  order: AssignBody,
): Promise<Shift> {
  if (!isOfficer(caller.role)) throw new Refused(wrongRole('officer'));
  const memberId = order.memberId ?? caller.memberId;

  lockPeopleThenSpots(tx, [memberId], [spotId]);
  const { spot, wanted } = await findPart(tx, spotId, order);
  if (spot.assigneeId === memberId) return readShift(tx, caller, spot.shiftId);

  const candidate = await loadCandidate(tx, wanted, memberId);
  const taken = hoursToTake(wanted, candidate, tx.now);
  const overrideNote = checkPlacement(tx, candidate, taken, order);
  const partRefusal = findPartRefusal(spot, wanted, tx.department);
  if (partRefusal) throw new Refused(partRefusal);

  await shrinkSpot(tx, spot, taken);
  await changeAssignees(tx, [{ spot, memberId }]);
  announceChange(tx, caller, {
    memberId,
    spot,
    summary: `Assigned ${candidate.displayName}${overrideNote}`,
    title: 'You were assigned a shift',
    details: describeSpot(taken, tx.department.timezone),
    reason: order.reason,
  });
  return readShift(tx, caller, spot.shiftId);
}
