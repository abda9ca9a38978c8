import { expect, test } from 'vitest';

import { at, race, world } from '../../../../test/harness';
import { aPlanner } from '../../../../test/planner';
import { publishNextStep } from '../publishNextStep';

async function aPublishedDay() {
  const planner = await aPlanner();
  const duty = await planner.template();
  const daily = await planner.pattern(duty);
  const publishAgain = (options = {}) => planner.publish('2027-07-01', '2027-07-01', options);
  await publishAgain();
  const [shift] = await planner.shiftsIn('2027-07');
  return { ...planner, duty, daily, shift, publishAgain };
}

test('publishing a longer range adds only the new days', async () => {
  const { publish } = await aPublishedDay();

  expect(await publish('2027-07-01', '2027-07-03')).toMatchObject({ shifts: 2, alreadyThere: 1 });
});

test('a shift that was moved and renamed is not published again', async () => {
  const { admin, shift, publishAgain } = await aPublishedDay();
  const hours = { start: at('2027-07-09 07:00'), end: at('2027-07-09 19:00') };
  await admin
    .patch(`/shifts/${shift.id}`, { ...hours, name: 'Fair', station: 'North' })
    .expect(200);

  expect(await publishAgain()).toMatchObject({ shifts: 0, alreadyThere: 1 });
});

test('a shift that was cancelled is not published again', async () => {
  const { admin, shift, publishAgain } = await aPublishedDay();
  await admin.delete(`/shifts/${shift.id}`).expect(204);

  expect(await publishAgain()).toMatchObject({ shifts: 0, cancelled: 1 });
});

test('a cancelled shift comes back once when the admin asks for it', async () => {
  const { admin, shift, publishAgain, shiftsIn } = await aPublishedDay();
  await admin.delete(`/shifts/${shift.id}`).expect(204);

  await publishAgain({ replaceCancelled: true });
  await publishAgain({ replaceCancelled: true });

  expect(await shiftsIn('2027-07')).toHaveLength(1);
});

test('a template with a new name and hours does not publish its days again', async () => {
  const { admin, duty, publishAgain } = await aPublishedDay();
  const early = { name: 'Early', startTime: '01:00', lengthMinutes: 60 };
  await admin.put(`/templates/${duty.id}`, { ...duty, ...early }).expect(200);

  expect(await publishAgain()).toMatchObject({ shifts: 0 });
});

test('a pattern that is given another template does not publish its days again', async () => {
  const { admin, daily, template, publishAgain } = await aPublishedDay();
  const engine = await template({ name: 'Engine' });
  await admin.put(`/patterns/${daily.id}`, { ...daily, templateId: engine.id }).expect(200);

  expect(await publishAgain()).toMatchObject({ shifts: 0 });
});

test('a template and pattern that are deleted and made again publish nothing twice', async () => {
  const { admin, duty, template, pattern, publishAgain } = await aPublishedDay();
  await admin.delete(`/templates/${duty.id}`).expect(204);
  await pattern(await template({ name: 'DUTY', startTime: '08:00' }));

  expect(await publishAgain()).toMatchObject({ shifts: 0, alreadyThere: 1 });
});

test('a one-off shift stands in for the same shift of a pattern', async () => {
  const { department, template, pattern, publish } = await aPlanner();
  await department.shift({ name: 'Duty' });
  await pattern(await template());

  expect(await publish('2027-06-12', '2027-06-12')).toMatchObject({ shifts: 0, alreadyThere: 1 });
});

test('a preview counts a shift once when two patterns would both make it', async () => {
  const { template, pattern, preview } = await aPlanner();
  const duty = await template();
  await pattern(duty);
  await pattern(duty);

  expect(await preview('2027-07-01', '2027-07-01')).toMatchObject({ shifts: 1, alreadyThere: 1 });
});

test('two rigs with the same hours at one station are both published', async () => {
  const { template, pattern, publish } = await aPlanner();
  await pattern(await template({ name: 'Engine' }));
  await pattern(await template({ name: 'Ambulance' }));

  expect(await publish('2027-07-01', '2027-07-01')).toMatchObject({ shifts: 2 });
});

test('two publications at once make each shift once', async () => {
  const { department, admin, template, pattern, shiftsIn } = await aPlanner();
  const { stationId } = await pattern(await template());
  const body = { from: '2027-07-01', to: '2027-07-02' };
  const started = [
    await admin.post('/publications', body),
    await admin.post('/publications', body),
  ];

  await race(
    [{ id: stationId }],
    started.map(
      ({ body: { id } }) =>
        () =>
          publishNextStep(world.services, { departmentId: department.id, publicationId: id }),
    ),
    'stations',
  );

  expect(await shiftsIn('2027-07')).toMatchObject([{ date: '2027-07-01' }, { date: '2027-07-02' }]);
});
