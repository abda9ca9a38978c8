import { expect, test } from 'vitest';

import { readDate } from '../dates';
import { memberOf, planOf, problemOf } from './builders';

test.each([
  '2027-06-10',
  '2027/6/10',
  '20270610',
  '6/10/27',
  '06-10-2027',
  '6/10/2027 12:00:00 AM',
  '2027-06-10T00:00:00Z',
  '10-Jun-27',
  '10JUN2027',
  'Jun. 10, 2027',
  'Thursday, June 10th, 2027',
])('%s is June 10, 2027', (text) => {
  expect(readDate(text, 'monthFirst')).toBe('2027-06-10');
});

test.each([
  '2/30/2028',
  '2/29/2027',
  '13/13/2027',
  'Jun-27',
  '6/2027',
  '2027',
  '6/10/98',
  '6/10/207',
  '6/10/27?',
])('%s is not taken for a date', (text) => {
  expect(readDate(text, 'monthFirst')).toBeNull();
});

test('one date that can only be day first settles the others', () => {
  const plan = planOf(['Name|EMT|Medic', 'June Park|6/10/27|', 'Cal Vance||31/3/28']);

  expect(plan.dateExample).toEqual({ text: '6/10/27', date: '2027-10-06' });
});

test('a file that mixes both orders has a problem at the day-first date', () => {
  const plan = planOf(['Name|EMT', 'June Park|3/31/28', 'Cal Vance|31/3/28']);

  expect(plan.problems).toMatchObject([{ row: 3 }]);
});

test('the admin can switch the order', () => {
  const member = memberOf(['Name|EMT', 'June Park|6/10/27'], { dateOrder: 'dayFirst' });

  expect(member.certifications).toEqual([{ qualification: 'emt', expiresOn: '2027-10-06' }]);
});

test("a spreadsheet's count of days is a date under an expiry heading", () => {
  const member = memberOf(['Name|EMT expires', 'June Park|46843']);

  expect(member.certifications).toEqual([{ qualification: 'emt', expiresOn: '2028-03-31' }]);
});

test("a card's number is not taken for a count of days", () => {
  expect(problemOf(['Name|EMT license', 'June Park|46843'])).toMatch(/^“46843” .* is not a date/);
});
