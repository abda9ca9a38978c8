import { describeBar, summarizeDays } from '../daySummary';
import { fromMonthNumber, toMonthNumber } from '../monthNumber';
import { filterShifts } from '../shiftFilter';

function aShift({ assigneeId = 'someone', required = true, offer = undefined, ...shift } = {}) {
  const spots = [{ seatId: 'seat', assigneeId, required, offer }];
  return { name: 'Day', date: '2027-06-12', isHomeShift: false, spots, ...shift };
}

const barsOf = (shifts) => summarizeDays(shifts, 'me')['2027-06-12'].map(describeBar);

test('each of a few shifts has a bar of its own', () => {
  const shifts = [aShift({ assigneeId: 'me' }), aShift({ name: 'Night', assigneeId: null })];

  expect(barsOf(shifts)).toEqual(['Day, 1 of 1 filled, yours', 'Night, 0 of 1 filled, needs help']);
});

test("thirty stations' shifts share a bar for each name", () => {
  const shifts = Array.from({ length: 30 }).flatMap(() => [aShift(), aShift({ name: 'Night' })]);

  expect(barsOf(shifts)).toEqual(['Day, 30 of 30 filled', 'Night, 30 of 30 filled']);
});

test('more names than fit in a day share one bar', () => {
  const shifts = [...'ABCDE'].map((name) => aShift({ name }));

  expect(barsOf(shifts)).toEqual(['All shifts, 5 of 5 filled']);
});

test("others' optional Home Shift has no bar beside a station shift", () => {
  const homeShift = aShift({ name: 'Home', isHomeShift: true, required: false });

  expect(barsOf([aShift(), homeShift])).toEqual(['Day, 1 of 1 filled']);
});

test("the member's own Home Shift has a bar", () => {
  const homeShift = aShift({ name: 'Home', isHomeShift: true, required: false, assigneeId: 'me' });

  expect(barsOf([aShift(), homeShift])).toContain('Home, 1 of 1 filled, yours');
});

test('a giveaway that the member may pick up is a spot that they can take', () => {
  const shifts = [aShift({ name: 'Offered', offer: { refusal: null } }), aShift()];

  const takeable = filterShifts(shifts, { station: null, onlyTakeable: true });

  expect(takeable.map((shift) => shift.name)).toEqual(['Offered']);
});

test('January follows December', () => {
  expect(fromMonthNumber(toMonthNumber('2027-12') + 1)).toBe('2028-01');
});
