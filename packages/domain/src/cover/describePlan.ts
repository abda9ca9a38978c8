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

  const firstName = member.displayName.split(' ', 1).join('');
  const hasNamesake = roster.some(
    ({ id, displayName }) => id !== member.id && `${displayName} `.startsWith(`${firstName} `),
  );
  const name = hasNamesake ? member.displayName : firstName;
  return `${name} from ${place(from)} to ${place(to)}`;
}
