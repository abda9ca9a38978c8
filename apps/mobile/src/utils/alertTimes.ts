import {
  daysBetween,
  formatDate,
  formatTime,
  HOUR,
  type Instant,
  localDate,
  MINUTE,
  timeBetween,
} from '@rigseat/domain';

/** "Today", "Yesterday" or "Monday, January 11" */
export function describeDay(instant: Instant, now: Instant, zone: string): string {
  const date = localDate(instant, zone);
  const daysAgo = daysBetween(date, localDate(now, zone));
  if (daysAgo <= 0) return 'Today';
  return daysAgo === 1 ? 'Yesterday' : formatDate(date, 'long');
}

/** "Just now", "12 min ago", or after an hour the time of day. */
export function describeAge(instant: Instant, now: Instant, zone: string): string {
  const age = timeBetween(instant, now);
  if (age < MINUTE) return 'Just now';
  return age < HOUR ? `${Math.floor(age / MINUTE)} min ago` : formatTime(instant, zone);
}
