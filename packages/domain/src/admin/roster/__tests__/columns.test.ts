import { expect, test } from 'vitest';

import { memberOf, planOf, problemOf } from './builders';

const EMT_TO_MARCH = [{ qualification: 'emt', expiresOn: '2028-03-31' }];

test.each([
  'EMT Exp. Date',
  'emt_expires',
  'emtExpiresOn',
  'EMT-B valid through',
  'Expiration (EMT)',
  'EMT card expires (mm/dd/yyyy)',
  'EMT recert due',
])('“%s” holds the EMT expiry', (heading) => {
  expect(memberOf([`Name|${heading}`, 'June Park|3/31/28']).certifications).toEqual(EMT_TO_MARCH);
});

test.each(['EMT issued', 'Date hired', 'EMT course completed'])(
  '“%s” holds no expiry',
  (heading) => {
    expect(memberOf([`Name|${heading}`, 'June Park|3/31/28']).certifications).toEqual([]);
  },
);

test('dates under an unclear heading that mentions a qualification are asked about', () => {
  expect(problemOf(['Name|EMT lapses', 'June Park|3/31/28'])).toMatch(/^“EMT lapses” is not one/);
});

test('a ticked column with an unknown heading is asked about', () => {
  expect(problemOf(['Name|Hazmat', 'June Park|X'])).toMatch(/^“Hazmat” is not one/);
});

test('a bare “Expires” belongs to the card before it', () => {
  const member = memberOf(['Name|EMT|Cert #|Expires|Medic|Expires', 'June Park|X|123|3/31/28||']);

  expect(member.certifications).toEqual(EMT_TO_MARCH);
});

test('a bare “Expires” belongs to the one qualification listed before it', () => {
  const member = memberOf(['Name|Certification|Expires', 'June Park|EMT|3/31/28']);

  expect(member.certifications).toEqual(EMT_TO_MARCH);
});

test('one date for a list of two is a problem', () => {
  expect(problemOf(['Name|Certs|Expires', 'June Park|FF/EMT|3/31/28'])).toMatch(
    /^The date under “Expires” does not say which qualification/,
  );
});

test("an emergency contact's details are not the member's", () => {
  const member = memberOf([
    'Emergency contact name|Emergency contact email|Name',
    'Cal Vance|cal@example.org|June Park',
  ]);

  expect(member).toMatchObject({ displayName: 'June Park', email: null });
});

test('a mobile number is preferred to a home number', () => {
  expect(memberOf(['Name|Home phone|Cell', 'June Park|555-0101|555-0102']).phone).toBe('555-0102');
});

test('the admin can say what unknown headings hold', () => {
  const member = memberOf(['Nombre|Nivel', 'June Park|EMT'], { columns: { 0: 'name', 1: 'list' } });

  expect(member).toMatchObject({ displayName: 'June Park', qualifications: ['emt'] });
});

test('a file without headings keeps its first row', () => {
  const member = memberOf(['June Park|EMT'], { headingRow: 0, columns: { 0: 'name' } });

  expect(member).toMatchObject({ row: 1, displayName: 'June Park' });
});

test('a file without a column of names has that one problem', () => {
  const { problems } = planOf(['Email', 'june@example.org', 'cal@example.org']);

  expect(problems).toEqual([{ row: 1, message: expect.stringMatching(/^No heading says “Name”/) }]);
});

test('cells past the last heading are a problem, since the others may have slipped', () => {
  expect(problemOf(['Name|Certs', 'June Park|FF|EMT'])).toMatch(/^This row has more cells/);
});

test('repeated headings, numbered blanks and totals are passed over', () => {
  const plan = planOf(['No.|Name', '1|June Park', 'No.|Name', '2|', '|Total: 1']);

  expect(plan.passedOverRows).toEqual([3, 4, 5]);
});

test.each(['B SHIFT', 'Platoon 2', 'Station #12'])('the section title “%s” is nobody', (title) => {
  expect(planOf(['Name|Certs', title, 'June Park|EMT']).passedOverRows).toEqual([2]);
});

test.each([
  ['#N/A', 'Medic expires'],
  ['#REF!', 'Phone'],
])('the formula error %s under “%s” is a problem', (cell, heading) => {
  expect(problemOf([`Name|${heading}`, `June Park|${cell}`])).toBe(
    `The formula under “${heading}” gives ${cell}. Mend it in the spreadsheet.`,
  );
});

test('a formula error in a column that is ignored is no problem', () => {
  expect(planOf(['Name|Years of service', 'June Park|#VALUE!']).problems).toEqual([]);
});
