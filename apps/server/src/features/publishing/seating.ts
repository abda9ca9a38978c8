import {
  addDays,
  type HeldSpot,
  type Hours,
  hoursOfDays,
  LIMITS,
  localDate,
  spanOf,
} from '@rigseat/domain';
import { type Crew, type KeptOff, type SpotNeeds, trySeating } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { loadCandidates, type RosterCandidate } from '../eligibility/candidates';
import type { Step } from './step';

export type Seated = { memberId: string; shift: HeldSpot };

/** A step's crew members, and what eligibility has said of them so far. */
export type Seating = {
  station: string;
  members: Map<string | undefined, RosterCandidate>;
  seated: Seated[];
  keptOff: KeptOff[];
};

export function crewMemberIds({ pattern }: Step): string[] {
  return pattern.crews.flatMap(({ seats }) => seats.map(({ memberId }) => memberId));
}

/** `oldShifts` may have been moved out of the step's days. `unsaved` is what a preview has given so far. */
export async function startSeating(
  tx: Tx,
  step: Step,
  oldShifts: Hours[],
  unsaved: Map<string, HeldSpot[]>,
): Promise<Seating> {
  const days = hoursOfDays(step.from, addDays(step.to, LIMITS.shiftDays), tx.department.timezone);
  const members = await loadCandidates(tx, oldShifts.reduce(spanOf, days), crewMemberIds(step));
  for (const member of members) member.heldSpots.push(...(unsaved.get(member.id) ?? []));

  return {
    station: step.pattern.station,
    members: new Map(members.map((member) => [member.id, member])),
    seated: [],
    keptOff: [],
  };
}

export function memberFor(
  seating: Seating,
  crew: Crew | undefined,
  templateSpotId: string,
): RosterCandidate | undefined {
  return seating.members.get(crew?.seats.find(({ spotId }) => spotId === templateSpotId)?.memberId);
}

export function asHeld(
  shift: Hours & { id: string; name: string; isHomeShift: boolean },
): HeldSpot {
  const { id, name, isHomeShift, start, end } = shift;
  return { id, shiftId: id, shiftName: name, isHomeShift, start, end };
}

/** True when the member gets the spot. Either way it is noted in `seating`. */
export function seat(
  tx: Tx,
  seating: Seating,
  member: RosterCandidate,
  { shift, needs }: { shift: HeldSpot; needs: SpotNeeds },
): boolean {
  const { department: rules, now } = tx;
  const refusal = trySeating(member, shift, needs.requiredQuals, { rules, now });
  if (!refusal) {
    seating.seated.push({ memberId: member.id, shift });
    return true;
  }

  seating.keptOff.push({
    memberId: member.id,
    displayName: member.displayName,
    station: seating.station,
    shiftName: shift.shiftName,
    label: needs.label,
    refusal,
    dates: [localDate(shift.start, rules.timezone)],
  });
  return false;
}
