import type { Candidate } from '../eligibility/question';
import { type Hours, overlaps } from '../time/hours';
import { HOUR, type Instant, laterOf, MINUTE, timeBetween, toInstant } from '../time/instant';
import { restOf } from './parts';
import { isWithin } from './windows';

const SHORTEST_GAP_KEPT = HOUR;

/** The spot with only the hours that remain, from this whole minute. */
export function remainderOf<Spot extends Hours>(spot: Spot, now: Instant): Spot {
  const thisMinute = toInstant(Math.floor(Date.parse(now) / MINUTE) * MINUTE);
  return { ...spot, start: laterOf(spot.start, thisMinute) };
}

/** The hours of a gap that a move fills. One that opened minutes ago is filled whole, to leave no sliver. */
export function hoursToFill<Spot extends Hours>(gap: Spot, now: Instant): Spot {
  return timeBetween(gap.start, now) < SHORTEST_GAP_KEPT ? gap : remainderOf(gap, now);
}

/** All of a spot or, for someone who was on other duty in its hours that have gone, the rest of it. */
export function hoursToTake<Spot extends Hours>(
  spot: Spot,
  candidate: Candidate,
  now: Instant,
): Spot {
  if (!isWithin(spot, now)) return spot;

  const gone = { start: spot.start, end: now };
  const wasBusy = [...candidate.heldSpots, ...candidate.busyElsewhere].some((duty) =>
    overlaps(duty, gone),
  );
  return wasBusy ? remainderOf(spot, now) : spot;
}

/** The candidate as if they had left one of their spots for these hours, and kept the rest of it. */
export function movedOff(candidate: Candidate, spotId: string, hours: Hours): Candidate {
  const heldSpots = candidate.heldSpots.flatMap((held) => {
    if (held.id !== spotId) return [held];
    return overlaps(held, hours) ? restOf(held, hours).map((rest) => ({ ...held, ...rest })) : [];
  });
  return { ...candidate, heldSpots };
}
