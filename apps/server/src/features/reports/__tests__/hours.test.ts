import { expect, test } from 'vitest';

import { at, world } from '../../../../test/harness';
import { apply } from '../../rosterImport/__tests__/uploads';
import { aRoster, clockIn, fileReport, MAY, workDay } from './builders';

async function junesRow(read, days = {}) {
  return (await read('hours', { ...days, search: 'june' })).rows[0];
}

test('scheduled, worked and Home Shift hours are counted apart', async () => {
  const { department, june, read } = await aRoster();
  const day = await department.spotHeldBy(june);
  const home = await department.spotHeldBy(june, {
    isHomeShift: true,
    start: '2027-06-13 19:00',
    end: '2027-06-14 05:00',
  });
  await clockIn(june, day, '2027-06-12 07:15');
  await fileReport(june, day, '2027-06-12 18:00');
  await clockIn(june, home, '2027-06-13 19:00');
  world.setTime('2027-06-15 12:00');

  const { totals } = await read('hours');

  expect(totals).toEqual({
    scheduledHours: 12,
    workedHours: 10.75,
    homeHours: 10,
    shortMembers: 0,
  });
});

test.each([
  ['2027-03-13', '2027-03-14', 23],
  ['2027-11-06', '2027-11-07', 25],
])('07:00 on %s to 07:00 on %s counts as %i hours', async (from, to, hours) => {
  world.setTime(`${from} 06:00`);
  const { department, june, read } = await aRoster();
  const spot = await department.spotHeldBy(june, { start: `${from} 07:00`, end: `${to} 07:00` });
  await clockIn(june, spot, `${from} 07:00`);
  await fileReport(june, spot, `${to} 07:00`);

  expect(await junesRow(read, { from, to })).toMatchObject({
    scheduledHours: hours,
    workedHours: hours,
  });
});

test("the month's last night counts whole in that month, as it does on My shifts", async () => {
  const { department, june, read } = await aRoster();
  await department.spotHeldBy(june, { start: '2027-05-31 23:00', end: '2027-06-01 07:00' });
  await department.spotHeldBy(june, { start: '2027-06-30 22:00', end: '2027-07-01 07:00' });

  expect((await junesRow(read)).scheduledHours).toBe(9);
  expect((await june.get('/me/hours')).body.stationHours).toBe(9);
});

test.each([
  ['to now while the spot is under way', '2027-06-12 10:30', 3.5],
  ["to the spot's end afterwards", '2027-06-20 12:00', 12],
])('without a report, worked hours run %s', async (_, now, hours) => {
  const { department, june, read } = await aRoster();
  await clockIn(june, await department.spotHeldBy(june), '2027-06-12 07:00');
  world.setTime(now);

  expect((await junesRow(read)).workedHours).toBe(hours);
});

test("an officer's end time counts in place of the report's", async () => {
  const { department, admin, june, read } = await aRoster();
  const spot = await workDay(department, june, '2027-06-12');

  await admin.put(`/spots/${spot.id}/times`, {
    endAt: at('2027-06-12 15:00'),
    reason: 'Left early',
  });

  expect((await junesRow(read)).workedHours).toBe(8);
});

test('minutes that back-to-back shifts share count once, even across two months', async () => {
  const { department, june, read } = await aRoster();
  const night = await department.spotHeldBy(june, {
    start: '2027-05-31 19:00',
    end: '2027-06-01 07:00',
  });
  const day = await department.spotHeldBy(june, {
    start: '2027-06-01 07:00',
    end: '2027-06-01 19:00',
  });
  await clockIn(june, night, '2027-05-31 19:00');
  await clockIn(june, day, '2027-06-01 06:45');
  await fileReport(june, night, '2027-06-01 07:15');
  await fileReport(june, day, '2027-06-01 19:00');

  expect((await junesRow(read, MAY)).workedHours).toBe(12.25);
  expect((await junesRow(read)).workedHours).toBe(11.75);
});

test('a member who is moved and reports both spots at 19:00 has worked twelve hours', async () => {
  const { department, admin, june, read } = await aRoster();
  const from = await department.spotHeldBy(june);
  const to = await department.openSpot({ station: 'Station 2' });
  await clockIn(june, from, '2027-06-12 07:00');
  world.setTime('2027-06-12 12:00');
  await admin.post(`/spots/${to.id}/move`, { memberId: june.id, fromSpotId: from.id }).expect(200);
  await fileReport(june, from, '2027-06-12 19:00');
  await fileReport(june, to, '2027-06-12 19:00');

  expect(await junesRow(read)).toMatchObject({ scheduledHours: 12, workedHours: 12 });
});

test("one month's extra hours do not make up another's shortfall", async () => {
  const { department, june, read } = await aRoster({ monthlyMinimumHours: 20 });
  await department.spotHeldBy(june, { start: '2027-05-10 07:00', end: '2027-05-12 07:00' });
  await department.spotHeldBy(june);

  expect(await junesRow(read, { from: '2027-05-01' })).toMatchObject({
    shortHours: 8,
    shortMonths: 'Jun 2027',
  });
});

test('the minimum is judged on the whole month when only some of its days are asked for', async () => {
  const { department, june, read } = await aRoster({ monthlyMinimumHours: 12 });
  await department.openSpot({ start: '2027-06-02 07:00', end: '2027-06-02 19:00' });
  await department.spotHeldBy(june);

  expect(await junesRow(read, { to: '2027-06-07' })).toMatchObject({
    scheduledHours: 0,
    shortHours: null,
  });
});

test('a member with no spots is short only in the months that have shifts', async () => {
  const { department, read } = await aRoster({ monthlyMinimumHours: 24 });
  await department.openSpot();

  expect(await junesRow(read, { from: '2027-01-01' })).toMatchObject({
    shortHours: 24,
    shortMonths: 'Jun 2027',
  });
});

test('an inactive member is not held to the minimum', async () => {
  const { department, read } = await aRoster({ monthlyMinimumHours: 24 }, { active: false });
  await department.openSpot();

  expect(await junesRow(read)).toMatchObject({ status: 'Inactive', shortHours: null });
});

test.each([
  ['added', (admin) => admin.post('/members', { displayName: 'Wes Harlan' })],
  ['imported', (admin) => apply(admin, 'Name\nWes Harlan')],
])('a member who was %s in June is not short in May', async (_how, addWes) => {
  const { department, admin, read } = await aRoster({ monthlyMinimumHours: 24 });
  await department.openSpot({ start: '2027-05-10 07:00', end: '2027-05-10 19:00' });
  await department.openSpot();
  await addWes(admin);

  const { rows } = await read('hours', { from: '2027-05-01', search: 'wes' });

  expect(rows).toMatchObject([{ shortMonths: 'Jun 2027' }]);
});
