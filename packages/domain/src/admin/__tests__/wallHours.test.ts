import { afterEach, expect, test, vi } from 'vitest';

import { hoursOn } from '../wallHours';

const zone = 'America/Chicago';

test('a start at 02:30 on March 14, which the clocks skip, moves to 03:30', () => {
  const { start } = hoursOn('2027-03-14', { startTime: '02:30', lengthMinutes: 480 }, zone);

  expect(start).toBe('2027-03-14T08:30:00.000Z');
});

test('a short shift whose start moves past its end keeps its length', () => {
  const hours = hoursOn('2027-03-14', { startTime: '02:30', lengthMinutes: 30 }, zone);

  expect(hours).toEqual({ start: '2027-03-14T08:30:00.000Z', end: '2027-03-14T09:00:00.000Z' });
});

afterEach(() => vi.useRealTimers());

// Answers are remembered by the zone's name, so each season asks under another of its names.
test.each([
  ['winter', '2027-01-15', 'America/Chicago'],
  ['summer', '2027-07-15', 'US/Central'],
])('a start at 01:30 on November 7 is the first of the two, asked in %s', (_, today, name) => {
  vi.setSystemTime(today);

  const { start } = hoursOn('2027-11-07', { startTime: '01:30', lengthMinutes: 480 }, name);

  expect(start).toBe('2027-11-07T06:30:00.000Z');
});
