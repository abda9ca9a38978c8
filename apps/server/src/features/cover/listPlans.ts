import {
  type CoverPlan,
  describePlan,
  findCover,
  hoursToFill,
  shiftEnded,
  spotFilled,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { isMarkedOut, loadCandidates } from '../eligibility/candidates';
import { getSpot, listHeldSpotsDuring } from '../spots/queries';
import { toSpotSummary } from '../spots/toSpotSummary';

const MOST_PLANS = 8;

export async function listPlans(tx: Tx, spotId: string): Promise<CoverPlan[]> {
  const gap = hoursToFill(await getSpot(tx, spotId), tx.now);
  if (tx.now >= gap.end) throw new Refused(shiftEnded());
  if (gap.assigneeId !== null) throw new Refused(spotFilled());

  const [roster, nearby] = await Promise.all([
    loadCandidates(tx, gap),
    listHeldSpotsDuring(tx, gap),
  ]);
  const members = roster.filter((member) => !isMarkedOut(member, gap));
  // Whoever has an end time has gone home. The gap's own station is the nearest help.
  const spots = nearby
    .filter((spot) => spot.endedAt === null)
    .sort((a, b) => Number(b.station === gap.station) - Number(a.station === gap.station));

  const plans = findCover({ gap, spots, members, rules: tx.department, now: tx.now });
  return plans.slice(0, MOST_PLANS).map((plan) => ({
    moves: plan.moves.map(({ member, from, to }) => ({
      memberId: member.id,
      fromSpotId: from.id,
      toSpotId: to.id,
    })),
    candidates: plan.candidates.map(({ id, displayName }) => ({ id, displayName })),
    openSpot: plan.candidates.length > 0 ? toSpotSummary(plan.empty) : null,
    sentence: describePlan(plan, members),
  }));
}
