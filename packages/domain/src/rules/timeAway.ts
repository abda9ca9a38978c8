import type { TimeAwayBody } from '../api/timeAway';
import { addDays, weekdayOf } from '../time/calendar';
import { type Hours, overlaps } from '../time/hours';
import { fromWallClock, hoursOfDays, localDate } from '../time/zone';

/** Whether the time away takes in any of these hours. */
export function isAwayDuring(away: TimeAwayBody, hours: Hours, zone: string): boolean {
  if (away.kind === 'dates') return overlaps(hoursOfDays(away.firstDay, away.lastDay, zone), hours);

  // Weekly hours that began the day before can run past midnight.
  const firstDay = addDays(localDate(hours.start, zone), -1);
  for (let day = firstDay; day <= localDate(hours.end, zone); day = addDays(day, 1)) {
    if (!away.weekdays.includes(weekdayOf(day))) continue;

    const endDay = away.endTime > away.startTime ? day : addDays(day, 1);
    const start = fromWallClock(day, away.startTime, zone);
    const end = fromWallClock(endDay, away.endTime, zone);
    if (overlaps({ start, end }, hours)) return true;
  }
  return false;
}
