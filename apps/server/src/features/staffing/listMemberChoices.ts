import {
  canBeOverridden,
  hoursToFill,
  hoursToTake,
  markedOut,
  type MemberChoice,
  movedOff,
  overlaps,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { isMarkedOut, loadCandidates, refusalFor } from '../eligibility/candidates';
import { getSpot, listHeldSpotsDuring } from '../spots/queries';
import { toSpotSummary } from '../spots/toSpotSummary';

/** Those who are free first, then those who could be moved, then the rest with their reasons. */
export async function listMemberChoices(tx: Tx, spotId: string): Promise<MemberChoice[]> {
  const spot = await getSpot(tx, spotId);
  const toFill = hoursToFill(spot, tx.now);
  const [roster, nearby] = await Promise.all([
    loadCandidates(tx, spot),
    listHeldSpotsDuring(tx, toFill),
  ]);
  const onDuty = nearby.filter((other) => overlaps(other, toFill) && tx.now < other.end);
  const spotsByMember = new Map(onDuty.map((other) => [other.assigneeId, other]));

  const choices = roster.map((candidate): MemberChoice => {
    const from = spotsByMember.get(candidate.id);
    const refusal = from
      ? refusalFor(tx, movedOff(candidate, from.id, toFill), toFill, 'other')
      : refusalFor(tx, candidate, hoursToTake(spot, candidate, tx.now), 'other');
    // An officer can put back someone who was marked out by mistake.
    const isOnlyOut = !refusal && isMarkedOut(candidate, toFill);
    return {
      id: candidate.id,
      displayName: candidate.displayName,
      fromSpot: from ? toSpotSummary(from) : null,
      refusal: isOnlyOut ? markedOut() : refusal,
      canOverride: isOnlyOut || (refusal !== null && canBeOverridden(refusal)),
    };
  });
  return choices.sort((a, b) => rankOf(a) - rankOf(b));
}

function rankOf({ refusal, fromSpot, canOverride }: MemberChoice): number {
  if (!refusal) return fromSpot ? 1 : 0;
  return canOverride ? 2 : 3;
}
