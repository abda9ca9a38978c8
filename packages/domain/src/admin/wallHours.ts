import { LIMITS } from '../limits';
import type { Hours } from '../time/hours';
import { addTime, DAY, type Instant, MINUTE, timeBetween, toInstant } from '../time/instant';
import { fromWallClock, toWallClock, type WallClock } from '../time/zone';

/** Hours as the station's clock counts them: 07:00 to 07:00 is 24 hours, also over a clock change. */
export type WallHours = { startTime: string; lengthMinutes: number };

export const LONGEST_SHIFT_MINUTES = (LIMITS.shiftDays * DAY) / MINUTE;

// UTC has no clock changes, so sums of wall-clock times are done there.
function inUtc({ date, time }: WallClock): Instant {
  return toInstant(`${date}T${time}Z`);
}

export function wallEndOf(date: string, { startTime, lengthMinutes }: WallHours): WallClock {
  return toWallClock(addTime(inUtc({ date, time: startTime }), lengthMinutes * MINUTE), 'utc');
}

export function hoursOn(date: string, wallHours: WallHours, zone: string): Hours {
  const wallEnd = wallEndOf(date, wallHours);
  const start = fromWallClock(date, wallHours.startTime, zone);
  const end = fromWallClock(wallEnd.date, wallEnd.time, zone);
  // A start that a clock change skips moves forward, and can pass a short shift's end.
  return { start, end: start < end ? end : addTime(start, wallHours.lengthMinutes * MINUTE) };
}

export function wallHoursOf(hours: Hours, zone: string): WallHours {
  const start = toWallClock(hours.start, zone);
  const end = toWallClock(hours.end, zone);
  const onTheWall = timeBetween(inUtc(start), inUtc(end));
  // Within the hour that a clock change repeats, the end can read earlier than the start.
  const length = onTheWall > 0 ? onTheWall : timeBetween(hours.start, hours.end);
  return { startTime: start.time, lengthMinutes: Math.ceil(length / MINUTE) };
}
