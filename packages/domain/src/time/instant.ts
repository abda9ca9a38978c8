import type { z } from 'zod';

import { remember } from '../remember';

/** A moment in UTC with milliseconds. All have one spelling, so `<` and `===` compare them as times. */
export type Instant = string & z.$brand<'Instant'>;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function toInstant(value: Date | number | string): Instant {
  return new Date(value).toISOString() as Instant;
}

export function addTime(instant: Instant, milliseconds: number): Instant {
  return toInstant(Date.parse(instant) + milliseconds);
}

// An hour limit asks about the same few times for each member of a roster.
const millisecondsOf = remember((instant: Instant) => Date.parse(instant));

export function timeBetween(from: Instant, to: Instant): number {
  return millisecondsOf(to) - millisecondsOf(from);
}

export function earlierOf(a: Instant, b: Instant): Instant {
  return a < b ? a : b;
}

export function laterOf(a: Instant, b: Instant): Instant {
  return a > b ? a : b;
}
