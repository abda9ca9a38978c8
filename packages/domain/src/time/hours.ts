import { earlierOf, HOUR, type Instant, laterOf, timeBetween } from './instant';

/** Half-open: hours that end at 07:00 do not hold 07:00. */
export type Hours = { start: Instant; end: Instant };

export function overlaps(a: Hours, b: Hours): boolean {
  return a.start < b.end && b.start < a.end;
}

export function lengthInHours(hours: Hours): number {
  return timeBetween(hours.start, hours.end) / HOUR;
}

/** The shortest hours that hold both. */
export function spanOf(a: Hours, b: Hours): Hours {
  return { start: earlierOf(a.start, b.start), end: laterOf(a.end, b.end) };
}

export function contains(outer: Hours, inner: Hours): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

/** For `sort`. */
export function soonestFirst(a: Hours, b: Hours): number {
  if (a.start === b.start) return 0;
  return a.start < b.start ? -1 : 1;
}
