import { expect, test } from 'vitest';

import { at, crewOf, world } from '../../../../test/harness';
import { anAmbulance, anAmbulanceWithoutItsMedic } from '../../staffing/__tests__/builders';

async function bestPlan(officer, spot) {
  return (await officer.get(`/spots/${spot.id}/cover`).expect(200)).body.plans[0];
}

test('the finder moves the other medic up, and does not suggest the one who is out', async () => {
  const { officer, june, wes, medicSpot, emtSpot } = await anAmbulanceWithoutItsMedic();

  const response = await officer.get(`/spots/${medicSpot.id}/cover`);

  expect(response.body.plans).toMatchObject([
    {
      moves: [{ memberId: june.id, fromSpotId: emtSpot.id, toSpotId: medicSpot.id }],
      candidates: [{ id: wes.id }],
      sentence: 'Move June from EMT to Medic; 1 member can take EMT.',
    },
  ]);
});

test('a plan of two moves fills the crew from a Home Shift', async () => {
  const { department, officer, wes, medicSpot } = await anAmbulanceWithoutItsMedic();
  await department.spotHeldBy(wes, {
    isHomeShift: true,
    required: false,
    start: '2027-06-12 00:00',
    end: '2027-06-13 00:00',
  });

  await officer.post(`/spots/${medicSpot.id}/cover`, await bestPlan(officer, medicSpot));

  expect(await crewOf(officer, medicSpot)).toEqual([
    '07:00 – 19:00 Medic: June',
    '07:00 – 19:00 EMT: Wes',
  ]);
});

test('a plan whose second move has gone stale makes neither', async () => {
  const { department, officer, wes, medicSpot } = await anAmbulanceWithoutItsMedic();
  const home = await department.spotHeldBy(wes, { isHomeShift: true, required: false });
  const plan = await bestPlan(officer, medicSpot);
  await officer.post(`/spots/${home.id}/release`);

  await officer.post(`/spots/${medicSpot.id}/cover`, plan).expect(409);

  expect(await crewOf(officer, medicSpot)).toEqual([
    '07:00 – 19:00 Medic: open',
    '07:00 – 19:00 EMT: June',
  ]);
});

test('a plan is refused once nobody is left to call', async () => {
  const { department, officer, wes, medicSpot } = await anAmbulanceWithoutItsMedic();
  const plan = await bestPlan(officer, medicSpot);
  await department.spotHeldBy(wes, { station: 'Station 2' });

  expect((await officer.post(`/spots/${medicSpot.id}/cover`, plan)).body.code).toBe(
    'schedule_changed',
  );
});

test("gaps are the next 14 days' empty required spots, soonest first", async () => {
  const { department, officer } = await anAmbulance();
  await department.openSpot({ label: 'Later' });
  await department.openSpot({
    label: 'Sooner',
    station: 'Station 2',
    start: '2027-06-02 07:00',
    end: '2027-06-02 19:00',
  });
  await department.openSpot({ label: 'Optional', required: false });
  await department.openSpot({
    label: 'Far off',
    start: '2027-06-16 07:00',
    end: '2027-06-16 19:00',
  });

  const response = await officer.get('/gaps');

  expect(response.body.gaps.map(({ spot }) => spot.label)).toEqual(['Sooner', 'Later']);
});

test('only a gap that nobody is free to take is marked so', async () => {
  const { department, officer } = await anAmbulanceWithoutItsMedic();
  await department.openSpot({ station: 'Station 2', requiredQuals: ['emt'] });

  const response = await officer.get('/gaps');

  expect(response.body.gaps.map(({ nobodyFree }) => nobodyFree)).toEqual([true, false]);
});

test('a gap that only the least qualified of many members can take has somebody free', async () => {
  const { department, officer } = await anAmbulanceWithoutItsMedic();
  const qualifications = ['firefighter', 'engineer'];
  await Promise.all(Array.from({ length: 20 }, () => department.member({ qualifications })));
  await department.member({ qualifications: ['medic'] });

  const response = await officer.get('/gaps');

  expect(response.body.gaps).toMatchObject([{ nobodyFree: false }]);
});

test('a flagged assignee is a gap', async () => {
  const { department, officer, cal } = await anAmbulance();
  await (await department.admin()).patch(`/members/${cal.id}`, { qualifications: ['emt'] });

  const response = await officer.get('/gaps');

  expect(response.body.gaps).toMatchObject([
    { flagged: { displayName: 'Cal', reason: 'Requires Medic' } },
  ]);
});

test('a medic who was marked out by mistake and put back can be moved up', async () => {
  const { officer, june, medicSpot, emtSpot } = await anAmbulanceWithoutItsMedic();
  await officer.post(`/spots/${emtSpot.id}/mark-out`).expect(200);
  await officer.post(`/spots/${emtSpot.id}/assign`, { memberId: june.id }).expect(200);

  expect(await bestPlan(officer, medicSpot)).toMatchObject({ moves: [{ memberId: june.id }] });
});

test('a medic whom an officer has recorded as gone home is not moved up', async () => {
  const { officer, medicSpot, emtSpot } = await anAmbulanceWithoutItsMedic();
  world.setTime('2027-06-12 12:00');
  const times = { clockInAt: at('2027-06-12 07:00'), endAt: at('2027-06-12 11:00') };
  await officer.put(`/spots/${emtSpot.id}/times`, { ...times, reason: 'Left early' }).expect(200);

  expect(await bestPlan(officer, medicSpot)).toBeUndefined();
});
