import { expect, test } from 'vitest';

import { weeksOf } from '../weeks';

test('a month that starts on a Friday has five blank days before it', () => {
  expect(weeksOf('2027-01')[0]).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
});

test.each([
  ['2026-02', 4],
  ['2027-06', 5],
  ['2027-01', 6],
])('%s has %i rows', (month, rows) => {
  expect(weeksOf(month)).toHaveLength(rows);
});
