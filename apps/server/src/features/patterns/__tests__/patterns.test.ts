import { expect, test } from 'vitest';

import { aDepartment, at, world } from '../../../../test/harness';
import { aPlanner } from '../../../../test/planner';

async function aCrewedPattern() {
  const planner = await aPlanner();
  const member = await planner.department.member();
  const duty = await planner.template();
  const daily = await planner.pattern(duty, { crews: [[member]] });
  const listPatterns = async () => (await planner.admin.get('/patterns')).body.patterns;
  return { ...planner, member, duty, daily, listPatterns };
}

test("a crew member keeps their spot when the template's spots are changed around it", async () => {
  const { admin, member, duty, listPatterns } = await aCrewedPattern();
  const spots = [
    { label: 'Officer', requiredQuals: [], required: true },
    { ...duty.spots[0], label: 'Driver' },
  ];

  const { body: saved } = await admin.put(`/templates/${duty.id}`, { ...duty, spots });

  expect((await listPatterns())[0].crews[0].seats).toEqual([
    { spotId: saved.spots[1].id, memberId: member.id },
  ]);
});

test("a copy of a template leaves the original's spots alone", async () => {
  const { admin, duty } = await aCrewedPattern();
  const spots = [{ ...duty.spots[0], label: 'Driver' }];

  await admin.post('/templates', { ...duty, name: 'Engine', spots }).expect(200);

  expect((await admin.get('/templates')).body.templates).toMatchObject([
    { name: 'Duty', spots: [{ label: 'Crew' }] },
    { name: 'Engine', spots: [{ label: 'Driver' }] },
  ]);
});

test('a template cannot need a qualification that the department lacks', async () => {
  const { admin, duty } = await aCrewedPattern();
  const spots = [{ ...duty.spots[0], requiredQuals: ['diver'] }];

  const response = await admin.put(`/templates/${duty.id}`, { ...duty, spots }).expect(422);

  expect(Object.keys(response.body.fields)).toEqual(['spots.0.requiredQuals']);
});

test("a crew cannot hold another department's member", async () => {
  const { admin, duty, daily } = await aCrewedPattern();
  const stranger = await (await aDepartment()).member();
  const crews = [
    { ...daily.crews[0], seats: [{ spotId: duty.spots[0].id, memberId: stranger.id }] },
  ];

  const response = await admin.put(`/patterns/${daily.id}`, { ...daily, crews });

  expect(response.body.message).toBe('That member was not found');
});

test('two crews of a rotation cannot share a day', async () => {
  const { admin, daily } = await aCrewedPattern();
  const repeat = { kind: 'rotation', cycle: '110000' };
  const crews = [...daily.crews, { name: 'B', offsetDays: 1, seats: [] }];

  const response = await admin.put(`/patterns/${daily.id}`, { ...daily, repeat, crews });

  expect(response.body.fields).toEqual({ crews: 'A and B would share day 2 of the cycle' });
});

test('a removed member drops out of their crew, and their spot is published open', async () => {
  const { admin, member, publish } = await aCrewedPattern();

  await admin.delete(`/members/${member.id}`).expect(204);

  expect(await publish('2027-07-01', '2027-07-01')).toMatchObject({ gaps: 1, keptOff: [] });
});

test("a removed station's patterns go with it", async () => {
  const { admin, daily, listPatterns } = await aCrewedPattern();

  await admin.delete(`/stations/${daily.stationId}`).expect(204);

  expect(await listPatterns()).toEqual([]);
});

test.each([
  ['pattern', (daily) => `/patterns/${daily.id}`],
  ['template', (daily) => `/templates/${daily.templateId}`],
  ['station', (daily) => `/stations/${daily.stationId}`],
])('worked hours and reports stay when their %s is deleted', async (_, pathOf) => {
  const { admin, member, daily, publish, shiftsIn } = await aCrewedPattern();
  await publish('2027-06-02', '2027-06-02');
  const [{ spots }] = await shiftsIn('2027-06');
  const report = { endAt: at('2027-06-03 07:00'), callCount: 3, notes: '', equipmentIssue: false };
  world.setTime('2027-06-02 06:50');
  await member.post(`/spots/${spots[0].id}/clock-in`).expect(200);
  world.setTime('2027-06-03 07:05');
  await member.post(`/spots/${spots[0].id}/report`, report).expect(200);

  await admin.delete(pathOf(daily)).expect(204);

  expect((await shiftsIn('2027-06'))[0].spots[0]).toMatchObject({
    clockedInAt: '2027-06-02T11:50:00.000Z',
    endedAt: '2027-06-03T12:00:00.000Z',
    hasReport: true,
  });
});
