import { DateTime } from 'luxon';

import { DAY, toInstant } from './instant';

// Dates are `YYYY-MM-DD` and months `YYYY-MM`. They belong to no zone, so their sums are done in UTC.

export function addDays(date: string, days: number): string {
  return toInstant(Date.parse(date) + days * DAY).slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** Monday is 1 and Sunday is 7. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function monthOf(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, months: number): string {
  const first = DateTime.fromISO(month, { zone: 'utc', locale: 'en-US' });
  return first.plus({ months }).toFormat('yyyy-MM');
}
