import { expect, test } from 'vitest';

import { aDepartment, world } from '../../../../test/harness';
import { aPlanner } from '../../../../test/planner';
import { aRoster, clockIn, fileReport, fillHistory, MAY, readerFor, workDay } from './builders';

test('a member is removed on June 1, and their May hours stay', async () => {
  const { department, admin, june, read } = await aRoster();
  await workDay(department, june, '2027-05-20');
  world.setTime('2027-06-01 12:00');

  await admin.delete(`/members/${june.id}`).expect(204);

  const { rows } = await read('hours', MAY);
  expect(rows[1]).toMatchObject({ member: 'June', status: 'Removed', workedHours: 12 });
});

test('a removed member is left out of days in which they have no hours', async () => {
  const { department, admin, june, read } = await aRoster();
  await department.spotHeldBy(june);

  await admin.delete(`/members/${june.id}`).expect(204);

  expect((await read('hours')).rows).toMatchObject([{ member: 'Dana' }]);
});

test('worked hours and reports stay when their pattern and station are deleted', async () => {
  const { department, admin, template, pattern, publish, shiftsIn } = await aPlanner();
  const june = await department.member();
  const daily = await pattern(await template(), { crews: [[june]] });
  await publish('2027-06-12', '2027-06-12');
  const [{ spots }] = await shiftsIn('2027-06');
  await clockIn(june, spots[0], '2027-06-12 07:00');
  await fileReport(june, spots[0], '2027-06-13 07:00', { callCount: 4 });

  await admin.delete(`/patterns/${daily.id}`).expect(204);
  await admin.delete(`/stations/${daily.stationId}`).expect(204);

  const read = readerFor(admin);
  expect((await read('hours')).totals.workedHours).toBe(24);
  expect((await read('shift-reports')).rows).toMatchObject([{ station: 'Station 1', calls: 4 }]);
});

test("the history says who changed what and why, on the department's clock", async () => {
  const { department, admin, june, read } = await aRoster();
  const spot = await department.spotHeldBy(june);
  world.setTime('2027-06-01 23:30');
  await admin.post(`/spots/${spot.id}/release`, { reason: 'Training' });

  expect((await read('history', { to: '2027-06-01' })).rows).toEqual([
    {
      at: '2027-06-01 23:30',
      actor: 'Dana',
      summary: 'Released June: Sat, Jun 12, Day · Crew · Station 1, 07:00 – 19:00',
      reason: 'Training',
    },
  ]);
});

test('the second page goes on after the newest fifty', async () => {
  const { department, read } = await aRoster();
  await fillHistory(department, 52);

  expect(await read('history', { page: 2 })).toMatchObject({
    rowCount: 52,
    rows: [{ summary: 'Change 2' }, { summary: 'Change 1' }],
  });
});

test.each([
  ['CHANGE 1', 4],
  ['%', 0],
])('a search of twelve changes for "%s" finds %i', async (search, count) => {
  const { department, read } = await aRoster();
  await fillHistory(department, 12);

  expect((await read('history', { search })).rowCount).toBe(count);
});

test("another department's history is not shown", async () => {
  const { read } = await aRoster();
  await fillHistory(await aDepartment(), 1);

  expect((await read('history')).rows).toEqual([]);
});

test('a member cannot read a report', async () => {
  const { june } = await aRoster();

  expect((await june.get('/reports/history').query(MAY)).status).toBe(403);
});

test('days that end before they begin are refused', async () => {
  const { admin } = await aRoster();

  const { body } = await admin.get('/reports/history?from=2027-06-02&to=2027-06-01');

  expect(body.fields).toEqual({ to: 'The last day cannot be before the first' });
});
