import { expect, test } from 'vitest';

import { alertsOf, at } from '../../../../test/harness';
import { aPlanner } from '../../../../test/planner';

/** 07:00 to 19:00 on November 5 to 8, over the clock change, all held by one member. */
async function fourShifts() {
  const planner = await aPlanner();
  const member = await planner.department.member({ displayName: 'June Park' });
  const template = await planner.template({ lengthMinutes: 12 * 60 });
  await planner.pattern(template, { crews: [[member]] });
  await planner.publish('2027-11-05', '2027-11-08');
  const [, second] = await planner.shiftsIn('2027-11');
  return { ...planner, member, second, fromSecond: `/shifts/${second.id}?scope=later` };
}

test('new hours for this and later shifts keep to the wall clock, and spare earlier ones', async () => {
  const { admin, fromSecond, shiftsIn } = await fourShifts();

  await admin.patch(fromSecond, { start: at('2027-11-06 08:00') }).expect(200);

  expect((await shiftsIn('2027-11')).map(({ start }) => start)).toEqual([
    '2027-11-05T12:00:00.000Z',
    '2027-11-06T13:00:00.000Z',
    '2027-11-07T14:00:00.000Z',
    '2027-11-08T14:00:00.000Z',
  ]);
});

test('an edit is for one shift unless it says otherwise', async () => {
  const { admin, second, shiftsIn } = await fourShifts();

  await admin.patch(`/shifts/${second.id}`, { name: 'Parade' });

  const names = (await shiftsIn('2027-11')).map(({ name }) => name);
  expect(names).toEqual(['Duty', 'Parade', 'Duty', 'Duty']);
});

test('shifts that move together do not clash with the hours that they leave', async () => {
  const { admin, fromSecond, shiftsIn } = await fourShifts();

  await admin.patch(fromSecond, { start: at('2027-11-07 07:00'), end: at('2027-11-07 19:00') });

  const dates = (await shiftsIn('2027-11')).map(({ date }) => date);
  expect(dates).toEqual(['2027-11-05', '2027-11-07', '2027-11-08', '2027-11-09']);
});

test('a double booking on a later shift refuses the whole edit, and names the day', async () => {
  const { department, admin, member, fromSecond } = await fourShifts();
  await department.spotHeldBy(member, { start: '2027-11-08 19:00', end: '2027-11-08 23:00' });

  const response = await admin.patch(fromSecond, { end: at('2027-11-06 20:00') }).expect(422);

  expect(response.body.message).toContain('June Park on Nov 8');
});

test('a new spot goes on this and later shifts, and their assignees stay', async () => {
  const { admin, second, fromSecond, shiftsIn } = await fourShifts();
  const medic = { label: 'Medic', requiredQuals: ['medic'], required: true };

  await admin.patch(fromSecond, { spots: [{ ...second.spots[0], label: 'Driver' }, medic] });

  expect((await shiftsIn('2027-11')).at(-1).spots).toMatchObject([
    { label: 'Driver', assigneeName: 'June Park' },
    { label: 'Medic', assigneeName: null },
  ]);
});

test('a later shift that alone requires a medic still does after a spot is added to all', async () => {
  const { admin, second, fromSecond, shiftsIn } = await fourShifts();
  const last = (await shiftsIn('2027-11')).at(-1);
  await admin.patch(`/shifts/${last.id}`, {
    spots: [{ ...last.spots[0], requiredQuals: ['medic'] }],
  });
  const rider = { label: 'Rider', requiredQuals: [], required: false };

  await admin.patch(fromSecond, { spots: [second.spots[0], rider] }).expect(200);

  expect((await shiftsIn('2027-11')).at(-1).spots[0].requiredQuals).toEqual(['medic']);
});

test('saving no change for later shifts says that they were not made alike', async () => {
  const { admin, fromSecond } = await fourShifts();

  const { body } = await admin.patch(fromSecond, {}).expect(422);

  expect(body.fields).toEqual({
    scope: 'Later shifts get only what you change here, and nothing has changed',
  });
});

test('cancelling this and later shifts spares earlier ones and other patterns', async () => {
  const { admin, fromSecond, template, pattern, publish, shiftsIn } = await fourShifts();
  await pattern(await template(), { station: 'North' });
  await publish('2027-11-08', '2027-11-08');

  await admin.delete(fromSecond).expect(204);

  expect(await shiftsIn('2027-11')).toMatchObject([
    { date: '2027-11-05', station: 'Station 1' },
    { date: '2027-11-08', station: 'North' },
  ]);
});

test.each([
  ['patch', '3 of your shifts were changed'],
  ['delete', '3 of your shifts were cancelled'],
])('a %s of three shifts sends their assignee one message', async (method, title) => {
  const { admin, member, fromSecond } = await fourShifts();

  await admin[method](fromSecond, { name: 'Engine' });

  expect(await alertsOf(member)).toMatchObject([{ title }, { title: 'You have 4 new shifts' }]);
});

test('an admin can see how many later shifts a change would reach', async () => {
  const { admin, second } = await fourShifts();

  const response = await admin.get(`/shifts/${second.id}/later`);

  expect(response.body).toEqual({ count: 2, lastDate: '2027-11-08' });
});
