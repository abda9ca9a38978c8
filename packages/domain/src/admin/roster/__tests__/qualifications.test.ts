import { expect, test } from 'vitest';

import { guessNeeds } from '..';
import { june, KNOWN, memberOf, planOf, problemOf } from './builders';

test.each([
  ['FF/EMT-B', ['firefighter', 'emt']],
  ['FF/D/O', ['firefighter', 'engineer']],
  ['Driver/Operator', ['engineer']],
  ['Firefighter II & emt p', ['firefighter', 'medic']],
  ['FFI; NREMT, and MPO', ['firefighter', 'emt', 'engineer']],
  ['FF I/II', ['firefighter']],
  ['FF1 EMT-B', ['firefighter', 'emt']],
  ['Firefighter-Paramedic', ['firefighter', 'medic']],
  ['N/A', []],
])('the list “%s” grants %j', (list, keys) => {
  expect(memberOf(['Name|Certs', `June Park|${list}`]).qualifications).toEqual(keys);
});

test.each([
  'AEMT',
  'EMT-I',
  'EMT/I',
  'EMR',
  'Paramedic Student',
  'Firefighter Paramedic Student',
  'Medic (expired)',
  'Medic?',
  'constructor',
])('“%s” is asked about and never guessed', (name) => {
  expect(problemOf(['Name|Certs', `June Park|${name}`])).toBe(
    `“${name}” is not one of your qualifications. Map it, add it or skip it.`,
  );
});

test('a spelling that fits two qualifications of the department is asked about', () => {
  const known = [...KNOWN, { key: 'firefighter-ii', name: 'Firefighter II' }];

  expect(problemOf(['Name|Certs', 'June Park|FF2'], { known })).toMatch(/^“FF2” is not one/);
});

test('EMT is not taken for a qualification that was renamed to AEMT', () => {
  const known = [{ key: 'emt', name: 'AEMT' }];

  expect(problemOf(['Name|Certs', 'June Park|EMT'], { known })).toMatch(/^“EMT” is not one/);
});

test('the admin can map a name', () => {
  const member = memberOf(['Name|Certs', 'June Park|aemt'], {
    qualifications: { AEMT: { key: 'emt' } },
  });

  expect(member.qualifications).toEqual(['emt']);
});

test('a name that is mapped to a deleted qualification is asked about again', () => {
  const plan = planOf(['Name|Certs', 'June Park|AEMT'], {
    qualifications: { AEMT: { key: 'gone' } },
  });

  expect(plan.qualifications).toEqual([{ text: 'AEMT', choice: null }]);
});

test('the admin can skip a name that was guessed', () => {
  const member = memberOf(['Name|Certs', 'June Park|FF, NRP'], { qualifications: { NRP: 'skip' } });

  expect(member.qualifications).toEqual(['firefighter']);
});

test('the admin can skip every unknown name at once', () => {
  const member = memberOf(['Name|Certs', 'June Park|CPR, FF, EVOC'], {
    skipsUnknownQualifications: true,
  });

  expect(member.qualifications).toEqual(['firefighter']);
});

test.each(['', 'No', 'N/A', '0', 'FALSE', 'expired', '-'])(
  '“%s” under Medic grants nothing',
  (cell) => {
    expect(memberOf(['Name|Medic', `June Park|${cell}`]).qualifications).toEqual([]);
  },
);

test.each(['pending', 'in class', '?', '✗'])('“%s” under Medic is a problem', (cell) => {
  expect(problemOf(['Name|Medic', `June Park|${cell}`])).toContain(`“${cell}” under “Medic”`);
});

test('a list replaces what a member holds', () => {
  const roster = [june({ qualifications: ['medic'] })];

  expect(memberOf(['Name|Certs', 'June Park|EMT'], { roster }).changes).toEqual([
    'Gains EMT',
    'Loses Medic',
  ]);
});

test('a column for one card leaves the other qualifications alone', () => {
  const roster = [june({ qualifications: ['emt', 'medic'] })];

  expect(memberOf(['Name|EMT', 'June Park|'], { roster }).qualifications).toEqual(['medic']);
});

test('a date does not grant what the list leaves out', () => {
  expect(memberOf(['Name|Certs|Medic expires', 'June Park|EMT|2028-03-31'])).toMatchObject({
    qualifications: ['emt'],
    notes: ['Has a date for Medic, but is not listed as holding it.'],
  });
});

test('a list and a card that disagree are a problem', () => {
  expect(problemOf(['Name|Certs|Paramedic', 'June Park|Medic|expired'])).toBe(
    'Medic is listed, but “Paramedic” says “expired”.',
  );
});

test('a blank expiry keeps the date on file', () => {
  const certifications = [{ qualification: 'medic', expiresOn: '2027-06-10', source: 'manual' }];
  const roster = [june({ qualifications: ['medic'], certifications })];

  expect(memberOf(['Name|Medic expires', 'June Park|'], { roster }).outcome).toBe('same');
});

test('a date that the tracker overrules is pointed out', () => {
  const certifications = [{ qualification: 'medic', expiresOn: '2027-06-10', source: 'tracker' }];
  const roster = [june({ qualifications: ['medic'], certifications })];

  expect(memberOf(['Name|Medic', 'June Park|2030-01-01'], { roster })).toMatchObject({
    outcome: 'same',
    notes: ['The tracker supplies the Medic date, so Jan 1, 2030 is not used.'],
  });
});

test.each([
  ['Paramedic', ['medic']],
  ['Lead medic 2', ['medic']],
  ['FF/EMT', ['firefighter', 'emt']],
  ['Pump Operator', ['engineer']],
  ['Rider', []],
])('a spot named “%s” is guessed to need %j', (label, keys) => {
  expect(guessNeeds(label, KNOWN)).toEqual(keys);
});
