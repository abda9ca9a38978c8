import { expect, test } from 'vitest';

import { ZONE } from '../../../test/builders';
import { instantSchema } from '../../api/fields';
import { formatDuration } from '../format';
import { HOUR, MINUTE } from '../instant';
import { fromWallClock, hoursOfMonth } from '../zone';

test('a time that the spring change skips moves forward', () => {
  expect(fromWallClock('2027-03-14', '02:30', ZONE)).toBe('2027-03-14T08:30:00.000Z');
});

test('a time that occurs twice in autumn is the first', () => {
  expect(fromWallClock('2027-11-07', '01:30', ZONE)).toBe('2027-11-07T06:30:00.000Z');
});

test("a month runs between the department's midnights, across a clock change", () => {
  expect(hoursOfMonth('2027-03', ZONE)).toEqual({
    start: '2027-03-01T06:00:00.000Z',
    end: '2027-04-01T05:00:00.000Z',
  });
});

test('a time with an offset is read into the one spelling that compares as text', () => {
  expect(instantSchema.parse('2027-06-12T07:00:00-05:00')).toBe('2027-06-12T12:00:00.000Z');
});

test.each(['2027-06-12T07:00:00', '2027-02-30T07:00:00Z', '0000-01-01T00:00:00Z', 'tomorrow'])(
  '%s is no time',
  (value) => {
    expect(instantSchema.safeParse(value).success).toBe(false);
  },
);

test.each([
  [20 * MINUTE, '20 min'],
  [12 * HOUR, '12 h'],
  [11 * HOUR + 12 * MINUTE, '11 h 12 min'],
])('%i milliseconds read as %s', (length, text) => {
  expect(formatDuration(length)).toBe(text);
});
