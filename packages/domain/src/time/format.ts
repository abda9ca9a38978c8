import { DateTime } from 'luxon';

import { remember } from '../remember';
import type { Hours } from './hours';
import { type Instant, MINUTE } from './instant';
import { localDate, toWallClock } from './zone';

const dateStyles = {
  weekday: 'EEE',
  weekdayAndDay: 'EEEE d',
  month: 'MMMM',
  monthAndDay: 'MMM d',
  monthAndYear: 'MMMM yyyy',
  shortMonthAndYear: 'MMM yyyy',
  short: 'EEE, MMM d',
  long: 'EEEE, MMMM d',
  withYear: 'MMM d, yyyy',
};

export const formatDate = remember((date: string, style: keyof typeof dateStyles): string =>
  DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' }).toFormat(dateStyles[style]),
);

/** "Thu, Jan 14" */
export function formatDay(instant: Instant, zone: string): string {
  return formatDate(localDate(instant, zone), 'short');
}

/** "18:00" */
export function formatTime(instant: Instant, zone: string): string {
  return toWallClock(instant, zone).time;
}

/** "Thu, Jan 14 at 18:00" */
export function formatMoment(instant: Instant, zone: string): string {
  return `${formatDay(instant, zone)} at ${formatTime(instant, zone)}`;
}

/** "18:00 – 06:00" */
export function formatHours(hours: Hours, zone: string): string {
  return `${formatTime(hours.start, zone)} – ${formatTime(hours.end, zone)}`;
}

/** "11 h 12 min", "12 h" or "20 min" */
export function formatDuration(milliseconds: number): string {
  const allMinutes = Math.ceil(milliseconds / MINUTE);
  const hours = Math.floor(allMinutes / 60);
  const minutes = allMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
