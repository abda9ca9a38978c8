import { expect, test } from 'vitest';

import { aDepartment, alertsOf, at, race, world } from '../../../../test/harness';
import { ALL_ON, countSentTo, noticesTo, sweepAt } from '../../../../test/sent';
import { inDepartment } from '../../../db/transaction';
import { sendAlerts } from '../../alerts/sendAlerts';
import { lockPeopleThenSpots } from '../../spots/queries';
import { planReminders } from '../planReminders';

/** June 12, 07:00 to 19:00, so the reminder is due on June 11 at 19:00. */
async function anAssignment(settings = {}) {
  const department = await aDepartment(settings);
  const member = await department.member();
  return { department, member, spot: await department.spotHeldBy(member) };
}

async function remindersOf(person) {
  return (await alertsOf(person)).filter(({ type }) => type === 'reminder');
}

async function syncOf(person) {
  return (await person.get('/me/sync').expect(200)).body;
}

const morning = { start: at('2027-06-12 07:00'), end: at('2027-06-12 12:00') };

test('no reminder goes before the lead time', async () => {
  const { member } = await anAssignment();

  await sweepAt('2027-06-11 18:59');

  expect(await remindersOf(member)).toEqual([]);
});

test('a reminder goes once by each channel, however many sweeps follow', async () => {
  const { member } = await anAssignment();

  await sweepAt('2027-06-11 19:00');
  await sweepAt('2027-06-11 19:01');

  expect(countSentTo(member)).toEqual({ pushes: 1, mails: 1 });
});

test("the inbox, the notification and the mail all say 07:00, the department's time", async () => {
  const { member } = await anAssignment();

  await sweepAt('2027-06-11 19:00');

  const title = 'Your shift starts Sat, Jun 12 at 07:00';
  expect(await remindersOf(member)).toMatchObject([{ title }]);
  expect(noticesTo(member)).toMatchObject([{ title }]);
  expect(world.mails).toMatchObject([{ subject: title }]);
});

test('two workers that have both found a reminder due send it once', async () => {
  const { member, spot } = await anAssignment();
  world.setTime('2027-06-11 19:00');
  // The lock is only there to hold each worker between its reading and its sending.
  const worker = () =>
    inDepartment(world.services, member, async (tx) => {
      const [{ alert }] = await planReminders(tx, [member.id]);
      lockPeopleThenSpots(tx, [], [spot.id]);
      sendAlerts(tx, [alert]);
    });

  await race([spot], [worker, worker]);
  await Promise.all([world.runSweeps(), world.runSweeps()]);

  expect(countSentTo(member)).toEqual({ pushes: 1, mails: 1 });
});

test('a change of lead time moves the reminder', async () => {
  const { member } = await anAssignment();
  await member.put('/me/prefs', { ...ALL_ON, leadHours: 1 });

  await sweepAt('2027-06-12 05:59');
  expect(await remindersOf(member)).toHaveLength(0);

  await sweepAt('2027-06-12 06:00');
  expect(await remindersOf(member)).toHaveLength(1);
});

test('a shorter lead time, chosen after the reminder went, schedules no second one', async () => {
  const { member } = await anAssignment();
  await sweepAt('2027-06-11 19:00');

  await member.put('/me/prefs', { ...ALL_ON, leadHours: 1 });

  expect((await syncOf(member)).reminders).toEqual([]);
});

test.each([
  ['goes late', '2027-06-12 06:59', 1],
  ['is dropped once the shift has started', '2027-06-12 07:00', 0],
])('after downtime a reminder %s', async (_name, time, count) => {
  const { member } = await anAssignment();

  await sweepAt(time);

  expect(await remindersOf(member)).toHaveLength(count);
});

async function aPassedShift() {
  const { department, member: giver, spot } = await anAssignment();
  const taker = await department.member();
  const { body: trade } = await giver.post('/trades', { spotId: spot.id });
  await taker.post(`/trades/${trade.id}/pick-up`).expect(200);
  return { giver, taker };
}

test('when a shift passes to another member, only they are reminded', async () => {
  const { giver, taker } = await aPassedShift();

  await sweepAt('2027-06-11 19:00');

  expect(await remindersOf(giver)).toHaveLength(0);
  expect(await remindersOf(taker)).toHaveLength(1);
});

test("when a shift passes on, its reminder moves from the giver's sync to the taker's", async () => {
  const { giver, taker } = await aPassedShift();

  expect((await syncOf(giver)).reminders).toEqual([]);
  expect((await syncOf(taker)).reminders).toMatchObject([{ at: at('2027-06-11 19:00') }]);
});

test('a reminder has one id, whether it is scheduled, pushed or fetched later', async () => {
  const { member } = await anAssignment();
  const [{ id }] = (await syncOf(member)).reminders;

  await sweepAt('2027-06-11 19:00');

  expect(noticesTo(member)).toMatchObject([{ id }]);
  expect(await syncOf(member)).toMatchObject({ alerts: [{ id }], reminders: [] });
});

test('a phone schedules no reminders while their push switch is off', async () => {
  const { member } = await anAssignment();

  await member.put('/me/prefs', { ...ALL_ON, reminderPush: false });

  expect((await syncOf(member)).reminders).toEqual([]);
});

test("a sync holds the reminders of all the account's departments, soonest first", async () => {
  const { department, member } = await anAssignment();
  const other = await aDepartment({ name: 'Pine Ridge' });
  const there = await other.member({ email: member.email });
  await other.spotHeldBy(there, { start: '2027-06-05 07:00', end: '2027-06-05 19:00' });

  const { reminders } = await syncOf(member);

  expect(reminders.map(({ departmentId }) => departmentId)).toEqual([other.id, department.id]);
});

test('when mail is down a reminder is mailed later, and its push is neither held up nor repeated', async () => {
  const { member } = await anAssignment();
  world.setMailDown(true);
  await sweepAt('2027-06-11 19:00');
  expect(countSentTo(member)).toEqual({ pushes: 1, mails: 0 });
  expect(world.takeLoggedErrors()[0].msg).toContain('Mail is down');

  world.setMailDown(false);
  await sweepAt('2027-06-11 19:20');
  await world.retryJobs();

  expect(countSentTo(member)).toEqual({ pushes: 1, mails: 1 });
});

test("a spot that is split but still all one member's brings one reminder, for all its hours", async () => {
  const { member, spot } = await anAssignment({ allowsPartShifts: true });
  await member.post('/trades', { spotId: spot.id, ...morning }).expect(200);

  await sweepAt('2027-06-11 19:00');
  await sweepAt('2027-06-12 06:00');

  expect(await remindersOf(member)).toMatchObject([
    { body: 'Sat, Jun 12, Day · Crew · Station 1, 07:00 – 19:00' },
  ]);
});

test('giving away the first hours after the reminder brings no second one for the rest', async () => {
  const { department, member, spot } = await anAssignment({ allowsPartShifts: true });
  const taker = await department.member();
  await sweepAt('2027-06-11 19:00');
  const { body: trade } = await member.post('/trades', { spotId: spot.id, ...morning });
  await taker.post(`/trades/${trade.id}/pick-up`).expect(200);

  await sweepAt('2027-06-12 06:00');

  expect(await remindersOf(member)).toHaveLength(1);
});

test('two parts with a break between them each bring a reminder', async () => {
  const department = await aDepartment({ allowsPartShifts: true });
  const member = await department.member();
  const assign = `/spots/${(await department.openSpot()).id}/assign`;
  await member.post(assign, morning).expect(200);
  await member
    .post(assign, { start: at('2027-06-12 15:00'), end: at('2027-06-12 19:00') })
    .expect(200);

  await sweepAt('2027-06-12 03:00');

  expect((await remindersOf(member)).map(({ title }) => title.slice(-5))).toEqual([
    '15:00',
    '07:00',
  ]);
});

test('a reminder that is still waiting for the mail server is dropped when its member leaves the spot', async () => {
  const { department, spot } = await anAssignment();
  const officer = await department.officer();
  world.setMailDown(true);
  await sweepAt('2027-06-11 19:00');
  world.takeLoggedErrors();
  await officer.post(`/spots/${spot.id}/release`, { reason: 'Sick' }).expect(200);

  world.setMailDown(false);
  await world.retryJobs();

  expect(world.mails.filter(({ subject }) => subject.startsWith('Your shift starts'))).toEqual([]);
});
