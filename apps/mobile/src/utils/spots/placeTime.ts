import {
  addDays,
  fromWallClock,
  type Hours,
  type Instant,
  localDate,
  timeBetween,
} from '@rigseat/domain';

/** Gives a picked time of day its date: inside `range` where it can be, and as close to `near` as it can. */
export function placeTime(time: string, near: Instant, range: Hours, zone: string): Instant {
  const date = localDate(near, zone);
  const distance = (instant: Instant) => Math.abs(timeBetween(near, instant));
  const [closest] = [-1, 0, 1]
    .map((days) => fromWallClock(addDays(date, days), time, zone))
    .filter((instant) => range.start <= instant && instant <= range.end)
    .sort((a, b) => distance(a) - distance(b));
  return closest ?? fromWallClock(date, time, zone);
}
