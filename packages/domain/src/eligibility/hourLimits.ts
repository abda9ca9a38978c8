import type { Reason } from '../refusals/codes';
import { tooLittleRest, tooManyHours } from '../refusals/eligibility';
import { type Hours, lengthInHours, overlaps, soonestFirst, spanOf } from '../time/hours';
import { addTime, DAY, HOUR } from '../time/instant';
import type { Candidate, Question, StaffingRules } from './question';

function widened({ start, end }: Hours, by: number): Hours {
  return { start: addTime(start, -by), end: addTime(end, by) };
}

/**
 * The hours whose held spots decide a question about `hours`. On each side: the stretch that a spot
 * would join, the rest beside that, and the stretch beyond the rest.
 */
export function hoursThatDecide(hours: Hours, rules: StaffingRules): Hours {
  if (rules.maxConsecutiveHours === null) return hours;
  return widened(hours, (2 * rules.maxConsecutiveHours + (rules.minRestHours ?? 0)) * HOUR);
}

/** A week more, so that a reason can give the length of a stretch that an officer let run past the limit. */
export function hoursThatMatter(hours: Hours, rules: StaffingRules): Hours {
  if (rules.maxConsecutiveHours === null) return hours;
  return widened(hoursThatDecide(hours, rules), 7 * DAY);
}

export function isPastHourLimit({ heldSpots }: Candidate, rules: StaffingRules): boolean {
  const limit = rules.maxConsecutiveHours;
  return limit !== null && stretchesOf(heldSpots).some((each) => lengthInHours(each) > limit);
}

/** Unbroken runs of station duty, in order. */
function stretchesOf(spots: (Hours & { isHomeShift: boolean })[]): Hours[] {
  const duties = spots.filter(({ isHomeShift }) => !isHomeShift).sort(soonestFirst);

  const stretches: Hours[] = [];
  for (const duty of duties) {
    const last = stretches.at(-1);
    if (last && duty.start <= last.end) stretches[stretches.length - 1] = spanOf(last, duty);
    else stretches.push(duty);
  }
  return stretches;
}

export function staysWithinHourLimit({ candidate, spot, rules, reader }: Question): Reason | null {
  const limit = rules.maxConsecutiveHours;
  if (limit === null || spot.isHomeShift) return null;

  const tooLong = stretchesOf([...candidate.heldSpots, spot]).find(
    (stretch) => overlaps(stretch, spot) && lengthInHours(stretch) > limit,
  );
  return tooLong ? tooManyHours(reader, lengthInHours(tooLong), limit) : null;
}

export function getsEnoughRest({ candidate, spot, rules, reader }: Question): Reason | null {
  const { maxConsecutiveHours: limit, minRestHours: minimum } = rules;
  if (limit === null || minimum === null || spot.isHomeShift) return null;

  const stretches = stretchesOf([...candidate.heldSpots, spot]);
  for (const [index, stretch] of stretches.entries()) {
    const next = stretches[index + 1];
    if (!next || lengthInHours(stretch) < limit) continue;

    const rest = lengthInHours({ start: stretch.end, end: next.start });
    const isCausedBySpot = overlaps(stretch, spot) || overlaps(next, spot);
    if (rest < minimum && isCausedBySpot) return tooLittleRest(reader, rest, minimum);
  }
  return null;
}
