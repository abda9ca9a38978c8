import { daysBetween } from '@rigseat/domain';
import { wallEndOf, type WallHours } from '@rigseat/domain/admin';

const ANY_DAY = '2000-01-01';

/** "07:00 – 19:00", "19:00 – 07:00 the next day" or "07:00 – 07:00, 2 days later" */
export function describeWallHours(hours: WallHours): string {
  const end = wallEndOf(ANY_DAY, hours);
  const times = `${hours.startTime} – ${end.time}`;
  const daysLater = daysBetween(ANY_DAY, end.date);
  if (daysLater === 0) return times;
  return daysLater === 1 ? `${times} the next day` : `${times}, ${daysLater} days later`;
}
