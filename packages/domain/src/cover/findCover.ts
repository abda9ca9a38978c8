import { findRefusal } from '../eligibility/findRefusal';
import type { Candidate, StaffingRules, WantedSpot } from '../eligibility/question';
import { hoursToTake, movedOff } from '../rules/moves';
import { contains } from '../time/hours';
import type { Instant } from '../time/instant';

const MOST_MOVES = 3;

export type CoverSpot = WantedSpot & { required: boolean };

export type PlannedMove<Spot> = { member: Candidate; from: Spot; to: Spot };

/** Moves that fill the gap, and the spot that the last of them leaves empty. */
type Chain<Spot> = { moves: PlannedMove<Spot>[]; empty: Spot };

/** With no candidates, the spot left empty is optional and nobody need be called. */
export type Plan<Spot> = Chain<Spot> & { candidates: Candidate[] };

export type Situation<Spot> = {
  gap: Spot;
  /** The spots around the gap's hours. Among equal plans, earlier spots come first. */
  spots: Spot[];
  members: Candidate[];
  rules: StaffingRules;
  now: Instant;
};

/** The ways to fill a gap, best first: nobody to call, then fewer moves, then more candidates. */
export function findCover<Spot extends CoverSpot>(situation: Situation<Spot>): Plan<Spot>[] {
  const { members, now } = situation;
  const candidatesByNeeds = new Map<string, Candidate[]>();
  const plans: Plan<Spot>[] = [];

  for (const chain of findChains(situation)) {
    const { moves, empty } = chain;
    if (moves.length > 0 && !empty.required) {
      plans.push({ ...chain, candidates: [] });
      continue;
    }
    const candidates =
      candidatesByNeeds.get(needsOf(empty)) ??
      members.filter((member) => canTake(situation, member, hoursToTake(empty, member, now)));
    candidatesByNeeds.set(needsOf(empty), candidates);
    if (candidates.length > 0) plans.push({ ...chain, candidates });
  }

  const calls = (plan: Plan<Spot>): number => Math.min(plan.candidates.length, 1);
  return plans.sort(
    (a, b) =>
      calls(a) - calls(b) ||
      a.moves.length - b.moves.length ||
      b.candidates.length - a.candidates.length,
  );
}

/** Searches breadth first, so each spot is emptied by the shortest chain that can empty it. */
function findChains<Spot extends CoverSpot>(situation: Situation<Spot>): Chain<Spot>[] {
  const notYetMoved = new Set(onDutyThroughGap(situation));
  const fewestMovesByNeeds = new Map<string, number>();
  const queue: Chain<Spot>[] = [{ moves: [], empty: situation.gap }];
  const chains: Chain<Spot>[] = [];

  for (const chain of queue) {
    const { moves, empty } = chain;
    if (moves.length > 0 && !empty.required) {
      chains.push(chain);
      continue;
    }

    // Spots with the same needs are filled by the same people, so a longer way to one gains nothing.
    const fewest = fewestMovesByNeeds.get(needsOf(empty));
    if (fewest === undefined || fewest === moves.length) chains.push(chain);
    if (fewest !== undefined) continue;
    fewestMovesByNeeds.set(needsOf(empty), moves.length);
    if (moves.length === MOST_MOVES) continue;

    for (const onDuty of notYetMoved) {
      const { member, from } = onDuty;
      if (!canTake(situation, movedOff(member, from.id, empty), empty)) continue;
      notYetMoved.delete(onDuty);
      queue.push({ moves: [...moves, { member, from, to: empty }], empty: from });
    }
  }
  return chains;
}

/** Each member who is on duty for all the gap's hours, and their spot as they would leave it. */
function onDutyThroughGap<Spot extends CoverSpot>({
  gap,
  spots,
  members,
}: Situation<Spot>): Omit<PlannedMove<Spot>, 'to'>[] {
  const membersById = new Map<string | null, Candidate>(
    members.map((member) => [member.id, member]),
  );
  return spots.flatMap((spot) => {
    const member = membersById.get(spot.assigneeId);
    if (!member || !contains(spot, gap)) return [];
    return [{ member, from: { ...spot, start: gap.start, end: gap.end, assigneeId: null } }];
  });
}

function canTake(
  { rules, now }: Situation<CoverSpot>,
  candidate: Candidate,
  spot: CoverSpot,
): boolean {
  return findRefusal({ candidate, spot, rules, now, reader: 'other' }) === null;
}

/** All that tells two spots with the same hours apart, as far as eligibility goes. */
function needsOf(spot: CoverSpot): string {
  return `${spot.isHomeShift} ${spot.requiredQuals.join()}`;
}
