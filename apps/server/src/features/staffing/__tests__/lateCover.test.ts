import { expect, test } from 'vitest';

import { aDepartment, crewOf, seenBy, world } from '../../../../test/harness';

/** It is 20:00. A 24-hour medic spot has been open since 07:00, and Cal's other shift ended at 19:00. */
async function aMedicJustOffDuty(hisShift = {}) {
  const department = await aDepartment({ allowsPartShifts: false });
  const officer = await department.officer();
  const cal = await department.member({ displayName: 'Cal', qualifications: ['medic'] });
  await department.spotHeldBy(cal, hisShift);
  const gap = await department.openSpot({
    label: 'Medic',
    requiredQuals: ['medic'],
    end: '2027-06-13 07:00',
  });
  world.setTime('2027-06-12 20:00');
  return { officer, cal, gap };
}

test('a medic who has come off duty is called for a spot that is still open', async () => {
  const { officer, gap } = await aMedicJustOffDuty();

  const response = await officer.get(`/spots/${gap.id}/help`);

  expect(response.body.recipients).toMatchObject([{ displayName: 'Cal' }]);
});

test('a medic whose Home Shift has ended is not listed as on it', async () => {
  const { officer, gap } = await aMedicJustOffDuty({ isHomeShift: true });

  expect((await officer.get(`/spots/${gap.id}/help`)).body.onHomeShift).toEqual([]);
});

test('a medic who has come off duty is offered the spot on Shift detail', async () => {
  const { cal, gap } = await aMedicJustOffDuty();

  expect((await seenBy(cal, gap)).refusal).toBeNull();
});

test('a medic who has come off duty signs up for the hours that remain', async () => {
  const { cal, gap } = await aMedicJustOffDuty();

  await cal.post(`/spots/${gap.id}/assign`);

  expect(await crewOf(cal, gap)).toEqual(['07:00 – 20:00 Medic: open', '20:00 – 07:00 Medic: Cal']);
});

test('that sign-up succeeds again when it is repeated with the hours that he saw', async () => {
  const { cal, gap } = await aMedicJustOffDuty();
  const signUp = () => cal.post(`/spots/${gap.id}/assign`, { start: gap.start, end: gap.end });
  await signUp();

  expect((await signUp()).status).toBe(200);
});

test("a medic who has come off duty is free in the officer's member list", async () => {
  const { officer, gap } = await aMedicJustOffDuty();

  const response = await officer.get(`/spots/${gap.id}/members`);

  expect(response.body.members[0]).toMatchObject({ displayName: 'Cal', refusal: null });
});

test('an officer assigns a medic who has come off duty the hours that remain', async () => {
  const { officer, cal, gap } = await aMedicJustOffDuty();

  await officer.post(`/spots/${gap.id}/assign`, { memberId: cal.id });

  expect(await crewOf(cal, gap)).toEqual(['07:00 – 20:00 Medic: open', '20:00 – 07:00 Medic: Cal']);
});

test('a medic who is still on duty cannot take the hours that remain', async () => {
  const { cal, gap } = await aMedicJustOffDuty({ end: '2027-06-12 20:01' });

  expect((await cal.post(`/spots/${gap.id}/assign`)).body.code).toBe('overlapping_shift');
});
