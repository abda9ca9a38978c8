import { groupBy } from '../groupBy';
import { LIMITS } from '../limits';
import type { Reason } from '../refusals/codes';
import { faultyField } from '../refusals/general';
import { type Hours, lengthInHours, overlaps } from '../time/hours';
import { addTime, earlierOf, laterOf, timeBetween } from '../time/instant';
import { LONGEST_SHIFT_MINUTES, wallHoursOf } from './wallHours';

export function findHoursRefusal(hours: Hours, zone: string): Reason | null {
  if (hours.end <= hours.start) return faultyField('end', 'A shift must end after it starts');

  // The limit is by the wall clock, and a clock change can add an hour to it.
  const isWithinLimit =
    wallHoursOf(hours, zone).lengthMinutes <= LONGEST_SHIFT_MINUTES &&
    lengthInHours(hours) <= LIMITS.shiftDays * 24 + 1;
  if (isWithinLimit) return null;
  return faultyField('end', `A shift can be at most ${LIMITS.shiftDays} days long`);
}

/**
 * A part's hours once its shift's have changed, or null when none are left to it. The first and
 * last parts reach the new edges. Handovers stay put, unless the shift moves clear of its old hours.
 */
export function refitPart(part: Hours, before: Hours, after: Hours): Hours | null {
  const moved = overlaps(before, after) ? 0 : timeBetween(before.start, after.start);
  const start =
    part.start === before.start ? after.start : laterOf(addTime(part.start, moved), after.start);
  const end = part.end === before.end ? after.end : earlierOf(addTime(part.end, moved), after.end);
  return start < end ? { start, end } : null;
}

/** Keyed "Medic 1", "Medic 2" and so on, which finds the same seat on another shift or a template. */
export function byNumberedLabel<Seat>(
  seats: Seat[],
  labelOf: (seat: Seat) => string,
): Map<string, Seat> {
  return new Map(
    [...groupBy(seats, labelOf)].flatMap(([label, alike]) =>
      alike.map((seat, index) => [`${label} ${index + 1}`, seat] as const),
    ),
  );
}
