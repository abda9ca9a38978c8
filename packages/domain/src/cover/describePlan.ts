import type { SpotSummary } from '../api/shifts';
import type { Candidate } from '../eligibility/question';
import { countOf, listOf } from '../wording';
import type { Plan, PlannedMove } from './findCover';

/** "Move June from EMT to Medic; 14 members can take EMT." */
export function describePlan(
  { moves, empty, candidates }: Plan<SpotSummary>,
  roster: Candidate[],
): string {
  const ending =
    candidates.length > 0
      ? `${countOf(candidates.length, 'member')} can take ${empty.label}`
      : 'nobody need be called';
  if (moves.length === 0) return `Call someone in; ${ending}.`;
  return `Move ${listOf(moves.map((move) => describeMove(move, roster)))}; ${ending}.`;
}

function describeMove({ member, from, to }: PlannedMove<SpotSummary>, roster: Candidate[]): string {
  function place(spot: SpotSummary): string {
    const seat = spot.isHomeShift ? 'Home Shift' : spot.label;
    return from.station === to.station ? seat : `${seat} at ${spot.station}`;
  }

  const namesakes = roster.filter((other) => firstNameOf(other) === firstNameOf(member));
  const name = namesakes.length > 1 ? member.displayName : firstNameOf(member);
  return `${name} from ${place(from)} to ${place(to)}`;
}

function firstNameOf({ displayName }: Candidate): string {
  return displayName.split(' ', 1).join('');
}
