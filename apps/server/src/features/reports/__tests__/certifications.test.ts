import { expect, test } from 'vitest';

import { withToken } from '../../../../test/accounts';
import { aRoster } from './builders';

function aHolderOf(certifications) {
  return aRoster({}, { qualifications: Object.keys(certifications), certifications });
}

test('a card that expires June 12 puts that night at risk, but not that day', async () => {
  const { department, june, read } = await aHolderOf({ medic: '2027-06-12' });
  await department.spotHeldBy(june, { requiredQuals: ['medic'] });
  await department.spotHeldBy(june, {
    requiredQuals: ['medic'],
    name: 'Night',
    start: '2027-06-12 19:00',
    end: '2027-06-13 07:00',
  });

  expect((await read('certifications')).rows).toEqual([
    {
      member: 'June',
      qualification: 'Medic',
      expiresOn: '2027-06-12',
      hasExpired: false,
      shiftsAtRisk: 1,
      shifts: 'Night · Crew · Station 1: Jun 12, 2027',
    },
  ]);
});

test('a spot is at risk only from the card that it needs', async () => {
  const { department, june, read } = await aHolderOf({
    engineer: '2027-06-05',
    medic: '2027-06-10',
  });
  await department.spotHeldBy(june, { requiredQuals: ['medic'] });

  expect((await read('certifications')).rows).toMatchObject([
    { qualification: 'Engineer', shiftsAtRisk: 0 },
    { qualification: 'Medic', shiftsAtRisk: 1 },
  ]);
});

test.each([
  [
    'is safe while a Medic card outlasts the EMT card',
    { emt: '2027-06-10', medic: '2028-01-01' },
    0,
  ],
  ['is at risk when the Medic card that covers it expires', { medic: '2027-06-10' }, 1],
])('an EMT spot %s', async (_, certifications, shiftsAtRisk) => {
  const { department, admin, june, read } = await aHolderOf(certifications);
  await admin.patch('/qualifications/medic', { covers: ['emt'] }).expect(200);
  await department.spotHeldBy(june, { requiredQuals: ['emt'] });

  expect((await read('certifications')).rows).toMatchObject([{ shiftsAtRisk }]);
});

test("the tracker's date is reported in place of a later one that was typed", async () => {
  const { admin, june, read } = await aHolderOf({ medic: '2030-01-01' });
  const { body } = await admin.post('/tracker/keys', { name: 'Tracker' });
  await withToken(body.key).post('/tracker/certifications', {
    certifications: [{ email: june.email, qualification: 'medic', expiresOn: '2027-06-10' }],
  });

  expect((await read('certifications')).rows).toMatchObject([{ expiresOn: '2027-06-10' }]);
});

test.each([
  ['2027-06-01', 1],
  ['2027-06-02', 0],
])(
  'an expired card is listed only while the days include today (from %s)',
  async (from, expired) => {
    const { read } = await aHolderOf({ medic: '2027-01-03' });

    expect((await read('certifications', { from })).totals).toMatchObject({ expired, expiring: 0 });
  },
);
