import type { Department } from '../api/department';
import type { Reader } from '../refusals/eligibility';
import type { Hours } from '../time/hours';
import type { Instant } from '../time/instant';
import type { Credential } from './credentials';

export type HeldSpot = Hours & {
  id: string;
  shiftId: string;
  shiftName: string;
  isHomeShift: boolean;
};

/** A member, with what they already hold around the hours in question. */
export type Candidate = {
  id: string;
  displayName: string;
  active: boolean;
  credentials: Map<string, Credential>;
  heldSpots: HeldSpot[];
  busyElsewhere: Hours[];
};

export type WantedSpot = Hours & {
  id: string;
  shiftId: string;
  isHomeShift: boolean;
  requiredQuals: string[];
  assigneeId: string | null;
};

export type StaffingRules = Pick<
  Department,
  'timezone' | 'qualifications' | 'maxConsecutiveHours' | 'minRestHours'
>;

/** May this candidate take this spot? */
export type Question = {
  candidate: Candidate;
  spot: WantedSpot;
  rules: StaffingRules;
  now: Instant;
  reader: Reader;
};

/** The spot as if its assignee had left it, for a pick-up or a move. */
export function vacated<Spot extends WantedSpot>(spot: Spot): Spot {
  return { ...spot, assigneeId: null };
}

/** The candidate as if they had already left a spot, for a swap or a move. */
export function leaving(candidate: Candidate, spotId: string | null): Candidate {
  return { ...candidate, heldSpots: candidate.heldSpots.filter(({ id }) => id !== spotId) };
}
