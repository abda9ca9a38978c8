import { expect, test } from 'vitest';

import { aSpot, hours } from '../../../test/builders';
import { fillOf } from '../fill';

const morning = hours('06-12 07:00', '06-12 12:00');
const afternoon = hours('06-12 12:00', '06-12 19:00');

test('an empty optional spot neither counts nor needs help', () => {
  const spots = [aSpot({ assigneeId: 'june' }), aSpot({ seatId: 'rider', required: false })];

  expect(fillOf(spots)).toEqual({ filled: 1, total: 1, needsHelp: false });
});

test('all spots count where none is required', () => {
  const spots = [
    aSpot({ assigneeId: 'june', required: false }),
    aSpot({ seatId: 'second', required: false }),
  ];

  expect(fillOf(spots)).toEqual({ filled: 1, total: 2, needsHelp: false });
});

test('a seat with an open part is not filled', () => {
  const spots = [aSpot({ ...morning, assigneeId: 'june' }), aSpot(afternoon)];

  expect(fillOf(spots)).toEqual({ filled: 0, total: 1, needsHelp: true });
});

test('hours that went unfilled before someone took over need no help', () => {
  const spots = [
    aSpot({ ...morning, refusal: { code: 'shift_ended' } }),
    aSpot({ ...afternoon, assigneeId: 'june' }),
  ];

  expect(fillOf(spots).needsHelp).toBe(false);
});
