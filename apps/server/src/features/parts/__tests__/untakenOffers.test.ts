import { expect, test } from 'vitest';

import { aDepartment, at, crewOf, seenBy, world } from '../../../../test/harness';
import { sweepAt } from '../../../../test/sent';

/** June holds 07:00 to 19:00, offers some of it, and clocks in at 06:50. */
async function clockInAfterOffering(part) {
  const department = await aDepartment({ allowsPartShifts: true });
  const june = await department.member({ displayName: 'June' });
  const spot = await department.spotHeldBy(june);
  await june.post('/trades', { spotId: spot.id, ...part }).expect(200);
  world.setTime('2027-06-12 06:50');
  const [morning] = (await june.get('/me/shifts')).body.assignments;
  await june.post(`/spots/${morning.id}/clock-in`).expect(200);
  return { june, morning };
}

const one = at('2027-06-12 13:00');

test('a giver who clocks in for the morning that she offered has one spot again', async () => {
  const { june, morning } = await clockInAfterOffering({ end: one });

  expect(await crewOf(june, morning)).toEqual(['07:00 – 19:00 Crew: June']);
});

test('clocking in for the morning leaves the afternoon on offer', async () => {
  const { june } = await clockInAfterOffering({ start: one });

  expect((await june.get('/me/trades')).body.trades).toMatchObject([{ state: 'offered' }]);
});

test('when nobody takes the afternoon, her clock-in counts for the whole day', async () => {
  const { june, morning } = await clockInAfterOffering({ start: one });

  await sweepAt('2027-06-12 13:00');

  expect(await seenBy(june, morning)).toMatchObject({
    clockedInAt: at('2027-06-12 06:50'),
    end: at('2027-06-12 19:00'),
  });
});

test('a morning that she has reported on keeps its own hours', async () => {
  const { june, morning } = await clockInAfterOffering({ start: one });
  await june.post(`/spots/${morning.id}/report`, { endAt: one, callCount: 0 }).expect(200);

  await sweepAt('2027-06-12 13:00');

  expect((await seenBy(june, morning)).end).toBe(one);
});

test('a night stays flagged when its evening, which the card did cover, joins it again', async () => {
  const department = await aDepartment({ allowsPartShifts: true });
  const admin = await department.admin();
  const cal = await department.member({ qualifications: ['medic'] });
  const night = await department.spotHeldBy(cal, {
    requiredQuals: ['medic'],
    start: '2027-06-12 19:00',
    end: '2027-06-13 07:00',
  });
  await admin.put(`/members/${cal.id}/certifications`, {
    certifications: [{ qualification: 'medic', expiresOn: '2027-06-12' }],
  });
  const offer = await cal.post('/trades', { spotId: night.id, end: at('2027-06-12 23:00') });
  await world.runSweeps();

  await cal.post(`/trades/${offer.body.id}/cancel`).expect(200);

  expect((await seenBy(admin, night)).flag).toBe(
    'Medic certification expires before this shift ends (Jun 12, 2027)',
  );
});
