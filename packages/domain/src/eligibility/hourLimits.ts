import type { Reason } from '../refusals/codes';
import { tooLittleRest, tooManyHours } from '../refusals/eligibility';
import { type Hours, lengthInHours, overlaps, soonestFirst, spanOf } from '../time/hours';
import { addTime, DAY, HOUR } from '../time/instant';
import type { Question, StaffingRules } from './question';

/** The hours whose held spots can bear on a question about `hours`. */
export function hoursThatMatter(hours: Hours, rules: StaffingRules): Hours {
  if (rules.maxConsecutiveHours === null) return hours;
  // The extra week takes in stretches that an officer let run past the limit.
  const reach = (rules.maxConsecutiveHours + (rules.minRestHours ?? 0)) * HOUR + 7 * DAY;
  return { start: addTime(hours.start, -reach), end: addTime(hours.end, reach) };
}

/** Unbroken runs of station duty, in order, if the candidate took the spot. */
function stretchesOf({ candidate, spot }: Question): Hours[] {
  const duties = [...candidate.heldSpots, spot]
    .filter(({ isHomeShift }) => !isHomeShift)
    .sort(soonestFirst);

  const stretches: Hours[] = [];
  for (const duty of duties) {
    const last = stretches.at(-1);
    if (last && duty.start <= last.end) stretches[stretches.length - 1] = spanOf(last, duty);
    else stretches.push(duty);
  }
  return stretches;
}

export function staysWithinHourLimit(question: Question): Reason | null {
  const { spot, rules, reader } = question;
  const limit = rules.maxConsecutiveHours;
  if (limit === null || spot.isHomeShift) return null;

  const tooLong = stretchesOf(question).find(
    (stretch) => overlaps(stretch, spot) && lengthInHours(stretch) > limit,
  );
  return tooLong ? tooManyHours(reader, lengthInHours(tooLong), limit) : null;
}

export function getsEnoughRest(question: Question): Reason | null {
  const { spot, rules, reader } = question;
  const { maxConsecutiveHours: limit, minRestHours: minimum } = rules;
  if (limit === null || minimum === null || spot.isHomeShift) return null;

  const stretches = stretchesOf(question);
  for (const [index, stretch] of stretches.entries()) {
    const next = stretches[index + 1];
    if (!next || lengthInHours(stretch) < limit) continue;

    const rest = lengthInHours({ start: stretch.end, end: next.start });
    const isCausedBySpot = overlaps(stretch, spot) || overlaps(next, spot);
    if (rest < minimum && isCausedBySpot) return tooLittleRest(reader, rest, minimum);
  }
  return null;
}
