import { findRefusal } from '../eligibility/findRefusal';
import { hoursThatMatter } from '../eligibility/hourLimits';
import type { Candidate, HeldSpot, Question } from '../eligibility/question';
import { groupBy } from '../groupBy';
import type { Reason } from '../refusals/codes';
import { type Hours, overlaps } from '../time/hours';
import type { KeptOff, PublishOutcome } from './publications';

/** What tells one of a station's shifts from another on the same day. */
export type ShiftIdentity = Hours & {
  patternId: string | null;
  templateId: string | null;
  name: string;
  isHomeShift: boolean;
};

/** By its source, in case the name or hours have changed; by its name, in case the source has gone. */
export function isSameShift(planned: ShiftIdentity, other: ShiftIdentity): boolean {
  if (planned.patternId === other.patternId || planned.templateId === other.templateId) return true;
  const hasSameName = planned.name.toLowerCase() === other.name.toLowerCase();
  return hasSameName && planned.isHomeShift === other.isHomeShift && overlaps(planned, other);
}

/** Asks eligibility. A member who passes holds the shift from then on, so that it counts for the next. */
export function trySeating(
  member: Candidate,
  shift: HeldSpot,
  requiredQuals: string[],
  { rules, now }: Pick<Question, 'rules' | 'now'>,
): Reason | null {
  // The checks read every spot that they are given, and a member can hold a year of them.
  const nearby = hoursThatMatter(shift, rules);
  const heldSpots = member.heldSpots.filter((held) => overlaps(held, nearby));

  const candidate = { ...member, heldSpots };
  const spot = { ...shift, requiredQuals, assigneeId: null };
  const refusal = findRefusal({ candidate, spot, rules, now, reader: 'other' });
  if (!refusal) member.heldSpots.push(shift);
  return refusal;
}

/** One entry for each member, spot and kind of reason, with all of its dates. */
export function gatherKeptOff(entries: KeptOff[]): KeptOff[] {
  const groups = groupBy(entries, ({ memberId, station, shiftName, label, refusal }) =>
    JSON.stringify([memberId, station, shiftName, label, refusal.code]),
  );
  return [...groups.values()].map((group) => ({
    ...group[0],
    dates: group.flatMap(({ dates }) => dates).sort(),
  }));
}

export function sumOutcomes(outcomes: PublishOutcome[]): PublishOutcome {
  const total = (count: Exclude<keyof PublishOutcome, 'keptOff'>): number =>
    outcomes.reduce((sum, outcome) => sum + outcome[count], 0);
  return {
    shifts: total('shifts'),
    filledSpots: total('filledSpots'),
    gaps: total('gaps'),
    alreadyThere: total('alreadyThere'),
    cancelled: total('cancelled'),
    keptOff: gatherKeptOff(outcomes.flatMap(({ keptOff }) => keptOff)),
  };
}
