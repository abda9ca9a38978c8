import { describe, expect, test } from 'vitest';

import { aCandidate, aSpot, at, hours, someRules } from '../../../test/builders';
import { findRefusal } from '../findRefusal';

function reasonFor({
  member = {},
  spot = {},
  rules = someRules(),
  now = '06-01 12:00',
  reader = 'self',
}) {
  const question = {
    candidate: aCandidate(member, rules),
    spot: aSpot(spot),
    rules,
    now: at(now),
    reader,
  };
  return findRefusal(question)?.message ?? 'may take it';
}

const card = (expiresOn, details = {}) => ({
  qualification: 'medic',
  expiresOn,
  source: 'manual',
  withdrawnOn: null,
  ...details,
});
const medicWith = (...certifications) => ({ qualifications: ['medic'], certifications });
const medicSpot = { requiredQuals: ['medic'] };
const holding = (start, end, details = {}) => ({
  heldSpots: [
    aSpot({ id: 'held', shiftId: 'night', shiftName: 'Night', ...hours(start, end), ...details }),
  ],
});

describe('the order of the checks', () => {
  test('an ended shift comes before an inactive member', () => {
    expect(reasonFor({ member: { active: false }, now: '06-12 19:00' })).toBe(
      'This shift has ended',
    );
  });

  test('an inactive member comes before a filled spot', () => {
    expect(reasonFor({ member: { active: false }, spot: { assigneeId: 'cal' } })).toBe(
      'Your membership is inactive',
    );
  });

  test('a filled spot comes before a missing qualification', () => {
    expect(reasonFor({ spot: { ...medicSpot, assigneeId: 'cal' } })).toBe('Spot just filled.');
  });

  test('a missing qualification comes before an overlap', () => {
    expect(reasonFor({ member: holding('06-12 07:00', '06-12 19:00'), spot: medicSpot })).toBe(
      'Requires Medic',
    );
  });

  test('a shift that is under way can still be taken', () => {
    expect(reasonFor({ now: '06-12 18:59' })).toBe('may take it');
  });
});

describe('qualifications', () => {
  test.each([
    [[], 'Requires Firefighter and EMT'],
    [['emt'], 'Requires Firefighter'],
    [['emt', 'firefighter'], 'may take it'],
  ])('holding %j, a combined spot reads: %s', (qualifications, reason) => {
    expect(
      reasonFor({ member: { qualifications }, spot: { requiredQuals: ['firefighter', 'emt'] } }),
    ).toBe(reason);
  });

  test('a medic is no EMT unless the department says so', () => {
    expect(reasonFor({ member: medicWith(), spot: { requiredQuals: ['emt'] } })).toBe(
      'Requires EMT',
    );
  });

  test('one qualification covers another through a third', () => {
    const rules = someRules({
      changes: { medic: { covers: ['emt'] }, emt: { covers: ['firefighter'] } },
    });

    expect(
      reasonFor({ member: medicWith(), spot: { requiredQuals: ['firefighter'] }, rules }),
    ).toBe('may take it');
  });

  test('a qualification covers another only while its own card is valid', () => {
    const rules = someRules({ changes: { medic: { covers: ['emt'] } } });

    expect(
      reasonFor({ member: medicWith(card('2027-01-03')), spot: { requiredQuals: ['emt'] }, rules }),
    ).toBe('Your Medic certification expired on Jan 3, 2027');
  });
});

describe('certifications', () => {
  test.each([
    ['2027-06-12', 'may take it'],
    ['2027-06-11', 'Your Medic certification expires 1 day before this shift (Jun 11, 2027)'],
    ['2027-06-10', 'Your Medic certification expires 2 days before this shift (Jun 10, 2027)'],
    ['2027-05-31', 'Your Medic certification expired on May 31, 2027'],
  ])('a card good to %s, for June 12, reads: %s', (expiresOn, reason) => {
    expect(reasonFor({ member: medicWith(card(expiresOn)), spot: medicSpot })).toBe(reason);
  });

  test('of several cards the latest counts', () => {
    expect(
      reasonFor({ member: medicWith(card('2029-01-01'), card('2027-01-01')), spot: medicSpot }),
    ).toBe('may take it');
  });

  test("the tracker's card counts in place of a later one that was typed", () => {
    const member = medicWith(card('2029-01-01'), card('2027-01-03', { source: 'tracker' }));

    expect(reasonFor({ member, spot: medicSpot })).toBe(
      'Your Medic certification expired on Jan 3, 2027',
    );
  });

  test('a card that the tracker withdrew counts as expired', () => {
    const member = medicWith(card('2029-01-01', { source: 'tracker', withdrawnOn: '2027-06-01' }));

    expect(reasonFor({ member, spot: medicSpot })).toBe(
      'Your Medic certification expired on May 31, 2027',
    );
  });

  test('a department can require a card on file', () => {
    const rules = someRules({ changes: { medic: { needsCertification: true } } });

    expect(reasonFor({ member: medicWith(), spot: medicSpot, rules })).toBe(
      'Your Medic certification is not on file',
    );
  });
});

describe('overlaps with 07:00 to 19:00', () => {
  test.each([
    ['06-11 19:00', '06-12 07:00', 'may take it'],
    ['06-11 19:00', '06-12 07:01', 'Overlaps your Night shift on Jun 11'],
    ['06-12 10:00', '06-12 11:00', 'Overlaps your Night shift on Jun 12'],
    ['06-11 07:00', '06-13 07:00', 'Overlaps your Night shift on Jun 11'],
    ['06-12 18:59', '06-13 07:00', 'Overlaps your Night shift on Jun 12'],
    ['06-12 19:00', '06-13 07:00', 'may take it'],
  ])('holding %s to %s reads: %s', (start, end, reason) => {
    expect(reasonFor({ member: holding(start, end) })).toBe(reason);
  });

  test('another spot on the same shift is named as that', () => {
    expect(reasonFor({ member: holding('06-12 07:00', '06-12 19:00', { shiftId: 'day' }) })).toBe(
      'You are already on this shift',
    );
  });

  test('an officer learns nothing of a shift with another department', () => {
    const member = { busyElsewhere: [hours('06-12 07:00', '06-12 19:00')] };

    expect(reasonFor({ member, reader: 'other' })).toBe('Not free');
  });
});

describe('a limit of 24 hours, then 12 of rest', () => {
  const rules = someRules({ maxConsecutiveHours: 24, minRestHours: 12 });
  const tooLittleRest =
    'This would leave you 6 hours of rest after a full stretch on duty; the minimum is 12';

  test.each([
    ['reaches the limit', '06-11 19:00', '06-12 07:00', 'may take it'],
    [
      'passes the limit',
      '06-11 18:00',
      '06-12 07:00',
      'This would put you on duty for 25 hours straight; the limit is 24',
    ],
    ['comes soon after a full stretch', '06-11 01:00', '06-12 01:00', tooLittleRest],
    ['comes after a full rest', '06-10 19:00', '06-11 19:00', 'may take it'],
    ['comes soon after a short stretch', '06-11 13:00', '06-12 01:00', 'may take it'],
  ])('a shift that %s', (_case, start, end, reason) => {
    expect(reasonFor({ member: holding(start, end), rules })).toBe(reason);
  });

  test('a shift that completes a stretch needs rest before the next one held', () => {
    const heldSpots = [
      aSpot(hours('06-11 19:00', '06-12 07:00')),
      aSpot(hours('06-13 01:00', '06-13 07:00')),
    ];

    expect(reasonFor({ member: { heldSpots }, rules })).toBe(tooLittleRest);
  });

  test('hours on a Home Shift do not count', () => {
    expect(
      reasonFor({ member: holding('06-11 07:00', '06-12 07:00', { isHomeShift: true }), rules }),
    ).toBe('may take it');
  });
});
