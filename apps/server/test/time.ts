import { fromWallClock } from '@rigseat/domain';

export const ZONE = 'America/Chicago';

/** `at('2027-06-12 07:00')` is that time on the test department's wall. */
export function at(wallClock: string) {
  const [date, time] = wallClock.split(' ');
  return fromWallClock(date, time, ZONE);
}
