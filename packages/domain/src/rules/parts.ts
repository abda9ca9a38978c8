import type { Department } from '../api/department';
import type { Part } from '../api/shifts';
import type { Reason } from '../refusals/codes';
import { partOutsideSpot, partsNotAllowed, partTooShort } from '../refusals/parts';
import { contains, type Hours } from '../time/hours';
import { MINUTE, timeBetween } from '../time/instant';

/** The spot with a part's hours in place of its own. */
export function narrowedTo<Spot extends Hours>(spot: Spot, part: Part): Spot {
  return { ...spot, start: part.start ?? spot.start, end: part.end ?? spot.end };
}

/** What is left of a spot before and after a part. */
export function restOf(spot: Hours, part: Hours): Hours[] {
  const sides = [
    { start: spot.start, end: part.start },
    { start: part.end, end: spot.end },
  ];
  return sides.filter(({ start, end }) => start < end);
}

export function findPartRefusal(
  spot: Hours,
  part: Hours,
  rules: Pick<Department, 'allowsPartShifts' | 'minPartMinutes'>,
): Reason | null {
  if (part.start >= part.end || !contains(spot, part)) return partOutsideSpot();

  const rest = restOf(spot, part);
  if (rest.length === 0) return null;
  if (!rules.allowsPartShifts) return partsNotAllowed();

  const shortest = rules.minPartMinutes * MINUTE;
  const isTooShort = [part, ...rest].some(({ start, end }) => timeBetween(start, end) < shortest);
  return isTooShort ? partTooShort(shortest) : null;
}
