import { expect, test } from 'vitest';

import { alertsOf, world } from '../../../../test/harness';
import { aPlanner } from '../../../../test/planner';
import { publishNextStep } from '../publishNextStep';

test('a daily 07:00 shift lasts 23 hours on March 13, with no gap or overlap', async () => {
  world.setTime('2027-03-01 12:00');
  const { template, pattern, publish, shiftsIn } = await aPlanner();
  await pattern(await template());

  await publish('2027-03-13', '2027-03-14');

  expect(await shiftsIn('2027-03')).toMatchObject([
    { start: '2027-03-13T13:00:00.000Z', end: '2027-03-14T12:00:00.000Z' },
    { start: '2027-03-14T12:00:00.000Z', end: '2027-03-15T12:00:00.000Z' },
  ]);
});

test('a daily 07:00 shift lasts 25 hours on November 6', async () => {
  const { template, pattern, publish, shiftsIn } = await aPlanner();
  await pattern(await template());

  await publish('2027-11-06', '2027-11-06');

  expect(await shiftsIn('2027-11')).toMatchObject([
    { start: '2027-11-06T12:00:00.000Z', end: '2027-11-07T13:00:00.000Z' },
  ]);
});

test('shifts that would already have ended are not published', async () => {
  const { template, pattern, publish, shiftsIn } = await aPlanner();
  await pattern(await template());

  await publish('2027-05-20', '2027-06-01');

  expect(await shiftsIn('2027-06')).toMatchObject([{ date: '2027-06-01' }]);
});

test('sixty shifts of two patterns send their crew member one message, and others none', async () => {
  const { department, template, pattern, publish } = await aPlanner();
  const member = await department.member();
  await department.member();
  for (const startTime of ['07:00', '19:00']) {
    await pattern(await template({ startTime, lengthMinutes: 60 }), { crews: [[member]] });
  }

  await publish('2027-07-01', '2027-07-30');

  expect(await alertsOf(member)).toMatchObject([
    {
      title: 'You have 60 new shifts',
      body: "Your crew's schedule is published, starting Thu, Jul 1 at 07:00.",
    },
  ]);
  expect(world.mails).toHaveLength(1);
});

test('a preview changes nothing', async () => {
  const { template, pattern, preview, shiftsIn } = await aPlanner();
  await pattern(await template());

  await preview('2027-07-01', '2027-07-31');

  expect(await shiftsIn('2027-07')).toEqual([]);
});

test('400 days of a large shift are covered once, over several steps', async () => {
  const { template, pattern, preview } = await aPlanner();
  await pattern(await template({ spots: Array(7).fill({}) }));

  const outcome = await preview('2027-07-01', '2028-08-03');

  expect(outcome).toMatchObject({ shifts: 400, gaps: 2800, alreadyThere: 0 });
});

test('401 days are refused', async () => {
  const { admin } = await aPlanner();

  const response = await admin.post('/publications', { from: '2027-07-01', to: '2028-08-04' });

  expect(response.body.fields).toEqual({ to: 'Publish at most 400 days at once' });
});

test('only the chosen patterns are published', async () => {
  const { template, pattern, publish, shiftsIn } = await aPlanner();
  const duty = await template();
  await pattern(duty);
  const north = await pattern(duty, { station: 'North' });

  await publish('2027-07-01', '2027-07-01', { patternIds: [north.id] });

  expect(await shiftsIn('2027-07')).toMatchObject([{ station: 'North' }]);
});

async function aHalfDonePublication() {
  const { department, admin, template, pattern } = await aPlanner();
  const duty = await template();
  await pattern(duty);
  const north = await pattern(duty, { station: 'North' });
  const { body } = await admin.post('/publications', { from: '2027-07-01', to: '2027-07-01' });
  await publishNextStep(world.services, { departmentId: department.id, publicationId: body.id });
  return { admin, north };
}

test('a publication says how far it has come', async () => {
  const { admin } = await aHalfDonePublication();

  const response = await admin.get('/publications/latest');

  expect(response.body.publication).toMatchObject({ steps: 2, stepsDone: 1, outcome: null });
});

test('a publication finishes without a pattern that is deleted meanwhile', async () => {
  const { admin, north } = await aHalfDonePublication();

  await admin.delete(`/patterns/${north.id}`).expect(204);
  await world.runJobs();

  expect((await admin.get('/publications/latest')).body.publication.outcome.shifts).toBe(1);
});
