import { expect, test } from 'vitest';

import { june, memberOf, planOf, problemOf } from './builders';

test.each([
  ['Vance, Cal', 'Cal Vance'],
  ['Cal Vance, Jr.', 'Cal Vance Jr.'],
  ['Vance, Jr., Cal', 'Cal Vance Jr.'],
])('“%s” is named %s', (cell, name) => {
  expect(memberOf(['Name', cell]).displayName).toBe(name);
});

test('“Name” beside “Surname” holds the first name', () => {
  expect(memberOf(['Surname|Name', 'Park|June']).displayName).toBe('June Park');
});

test('an address that was pasted with its name is read', () => {
  expect(memberOf(['Name|Email', 'June Park|June <June@example.org>']).email).toBe(
    'june@example.org',
  );
});

test.each([
  ['Role', 'Captain'],
  ['Role', 'Admin'],
  ['Rank', 'Officer'],
])('the %s “%s” grants no role by itself', (heading, cell) => {
  expect(memberOf([`Name|${heading}`, `June Park|${cell}`]).role).toBe('member');
});

test('a rank grants the role that the admin gives it', () => {
  expect(memberOf(['Name|Rank', 'June Park|Captain'], { roles: { Captain: 'officer' } }).role).toBe(
    'officer',
  );
});

test.each(['Full-time', 'Volunteer', 'Paid on call'])('the status “%s” is active', (status) => {
  expect(memberOf(['Name|Status', `June Park|${status}`]).active).toBe(true);
});

test('“Full-time” does not bring back a member who was made inactive', () => {
  const roster = [june({ active: false })];

  expect(memberOf(['Name|Status', 'June Park|Full-time'], { roster }).active).toBe(false);
});

test('an unknown status is asked about', () => {
  expect(problemOf(['Name|Status', 'June Park|Light duty'])).toBe(
    'Say whether the status “Light duty” is active or inactive.',
  );
});

test('the admin can say that a blank under “Active” means inactive', () => {
  const statuses = { '(blank)': 'inactive' };

  expect(memberOf(['Name|Active', 'June Park|'], { statuses }).active).toBe(false);
});

test('a blank status leaves an inactive member inactive', () => {
  const roster = [june({ active: false })];

  expect(memberOf(['Name|Status', 'June Park|'], { roster }).active).toBe(false);
});

test('a member is found by their address when their name has changed', () => {
  const member = memberOf(['Name|Email', 'June Vance|june@example.org'], { roster: [june()] });

  expect(member.changes).toEqual(['Name from June Park to June Vance']);
});

test('a name in capitals is no change', () => {
  expect(memberOf(['Name', 'PARK, JUNE'], { roster: [june()] }).outcome).toBe('same');
});

test('a member without an address gains the one in the file', () => {
  const member = memberOf(['Name|Email', 'June Park|june@example.org'], {
    roster: [june({ email: null })],
  });

  expect(member.changes).toEqual(['E-mail from none to june@example.org']);
});

test('a namesake with another address is somebody new', () => {
  const member = memberOf(['Name|Email', 'June Park|jp@example.org'], { roster: [june()] });

  expect(member).toMatchObject({
    outcome: 'new',
    notes: [expect.stringMatching(/^The roster has this name with june@example.org/)],
  });
});

test('a name that two members share is matched to neither', () => {
  const roster = [june(), june({ id: 'other', email: 'jp@example.org' })];

  expect(problemOf(['Name|Certs', 'June Park|Medic'], { roster })).toMatch(
    /^More than one person is named June Park/,
  );
});

test('two rows with one name and no address are a problem', () => {
  expect(problemOf(['Name', 'June Park', 'Park, June'])).toBe(
    'Row 3 has the same name, and no address tells them apart.',
  );
});

test('leaving out one of two rows that share an address settles the other', () => {
  const plan = planOf(['Name|Email', 'Cal Vance|v@example.org', 'Dee Vance|v@example.org'], {
    leftOutRows: [2],
  });

  expect(plan).toMatchObject({ problems: [], members: [{ displayName: 'Dee Vance' }] });
});
