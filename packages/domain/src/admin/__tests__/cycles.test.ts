import { expect, test } from 'vitest';

import { ROTATION_PRESETS, suggestOffsets, turnsBetween } from '../cycles';

const crewsAt = (offsets) =>
  offsets.map((offsetDays, index) => ({ name: 'ABCD'[index], offsetDays, seats: [] }));

test.each([
  ['24/48', 'ABCABCABCABCAB'],
  ['48/96', 'AABBCCAABBCCAA'],
  ['24/72', 'ABCDABCDABCDAB'],
  ['Nine-day swing', 'ACABABCBCACABA'],
  ['2-2-3', 'AABBAAABBAABBB'],
])('the suggested crews of the %s preset cover two weeks as %s', (preset, fortnight) => {
  const { cycle } = ROTATION_PRESETS.find(({ name }) => name === preset);
  const crews = crewsAt(suggestOffsets(cycle));
  const pattern = { anchorDate: '2027-06-01', repeat: { kind: 'rotation', cycle }, crews };

  const turns = turnsBetween(pattern, '2027-06-01', '2027-06-14');

  expect(turns.map(({ crew }) => crew.name).join('')).toBe(fortnight);
});

test('a cycle that two crews cannot share is given one', () => {
  expect(suggestOffsets('1111100')).toEqual([0]);
});

test('a pattern has no shift before its anchor date', () => {
  const repeat = { kind: 'rotation', cycle: '1' };
  const pattern = { anchorDate: '2027-06-03', repeat, crews: crewsAt([0]) };

  expect(turnsBetween(pattern, '2027-06-01', '2027-06-03')).toMatchObject([{ date: '2027-06-03' }]);
});

test('every second weekend keeps its Saturday and Sunday together over the new year', () => {
  const repeat = { kind: 'weekly', weekdays: [6, 7], everyWeeks: 2 };
  const pattern = { anchorDate: '2027-12-22', repeat, crews: [] };

  const dates = turnsBetween(pattern, '2027-12-01', '2028-01-21').map(({ date }) => date);

  expect(dates).toEqual(['2027-12-25', '2027-12-26', '2028-01-08', '2028-01-09']);
});

test('the crews of a weekly pattern take a week each', () => {
  const repeat = { kind: 'weekly', weekdays: [1, 2], everyWeeks: 1 };
  const pattern = { anchorDate: '2027-06-07', repeat, crews: crewsAt([0, 0]) };

  const turns = turnsBetween(pattern, '2027-06-07', '2027-06-27');

  expect(turns.map(({ crew }) => crew.name).join('')).toBe('AABBAA');
});
