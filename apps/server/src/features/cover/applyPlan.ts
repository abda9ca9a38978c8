import {
  type AppliedPlan,
  type ApplyPlanBody,
  contains,
  hoursToFill,
  scheduleChanged,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { alertOpenSpots } from '../alerts/alertOpenSpots';
import { canBeAsked, loadCandidates } from '../eligibility/candidates';
import { readShift } from '../schedule/readShift';
import type { Caller } from '../sessions/authenticate';
import { getSpot, lockPeopleThenSpots } from '../spots/queries';
import { toSpotSummary } from '../spots/toSpotSummary';
import { moveInto } from '../staffing/moveMember';

/** A refusal at any move rolls back the moves before it. */
export async function applyPlan(
  tx: Tx,
  caller: Caller,
  gapId: string,
  { moves, reason }: ApplyPlanBody,
): Promise<AppliedPlan> {
  const memberIds = moves.map((move) => move.memberId);
  lockPeopleThenSpots(tx, memberIds, [gapId, ...moves.map((move) => move.fromSpotId)]);
  const gap = await getSpot(tx, gapId);
  if (gap.assigneeId !== null) throw new Refused(scheduleChanged());

  let empty = gap;
  for (const [index, move] of moves.entries()) {
    const followsOn = move.toSpotId === (moves[index - 1]?.fromSpotId ?? gapId);
    if (!followsOn) throw new Refused(scheduleChanged());
    empty = await moveInto(tx, caller, empty, { ...move, reason });
    if (!contains(empty, hoursToFill(gap, tx.now))) throw new Refused(scheduleChanged());
  }

  if (empty.required) {
    const roster = await loadCandidates(tx, empty);
    if (!roster.some((candidate) => canBeAsked(tx, candidate, empty)))
      throw new Refused(scheduleChanged());
    await alertOpenSpots(tx, [empty], [...memberIds, caller.memberId]);
  }
  return {
    shift: await readShift(tx, caller, gap.shiftId),
    openSpot: empty.required ? toSpotSummary(empty) : null,
  };
}
