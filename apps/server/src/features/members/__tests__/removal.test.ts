import { expect, test } from 'vitest';

import { accept, anInvitee, logIn } from '../../../../test/accounts';
import { aDepartment, alertsOf, at, race, seenBy, world } from '../../../../test/harness';

async function aLeaver(settings = {}) {
  const department = await aDepartment(settings);
  const admin = await department.admin();
  const leaver = await department.member({ displayName: 'Amir Darzi' });
  const remove = () => admin.delete(`/members/${leaver.id}`).expect(204);
  return { department, admin, leaver, remove };
}

test('the preview lists the spots that would open, and opens none', async () => {
  const { department, admin, leaver } = await aLeaver();
  await department.spotHeldBy(leaver, { start: '2027-05-20 07:00', end: '2027-05-20 19:00' });
  const spot = await department.spotHeldBy(leaver);

  const { body } = await admin.get(`/members/${leaver.id}/removal`);

  expect(body.spots).toMatchObject([{ station: 'Station 1', start: at('2027-06-12 07:00') }]);
  expect((await seenBy(admin, spot)).assigneeId).toBe(leaver.id);
});

test('a removed member is signed out and cannot sign in again', async () => {
  const { leaver, remove } = await aLeaver();

  await remove();

  expect((await leaver.get('/me')).status).toBe(401);
  expect((await logIn(leaver)).body.code).toBe('not_invited');
});

test('a removed member stays signed in to their other department', async () => {
  const { leaver, remove } = await aLeaver();
  const elsewhere = await (await aDepartment()).member({ email: leaver.email });

  await remove();

  expect((await leaver.get('/department')).status).toBe(401);
  expect((await elsewhere.get('/department')).status).toBe(200);
});

test('removal on June 1 opens their June 12 spot', async () => {
  const { department, admin, leaver, remove } = await aLeaver();
  const spot = await department.spotHeldBy(leaver);

  await remove();

  expect((await seenBy(admin, spot)).assigneeId).toBeNull();
});

test('their worked shift in May stays theirs', async () => {
  const { department, admin, leaver, remove } = await aLeaver();
  const spot = await department.spotHeldBy(leaver, {
    start: '2027-05-20 07:00',
    end: '2027-05-20 19:00',
  });
  world.setTime('2027-05-20 06:50');
  await leaver.post(`/spots/${spot.id}/clock-in`).expect(200);
  world.setTime('2027-06-01 12:00');

  await remove();

  expect(await seenBy(admin, spot)).toMatchObject({
    assigneeName: 'Amir Darzi',
    clockedInAt: at('2027-05-20 06:50'),
  });
});

test('their alerts stop, even one that was waiting to go out', async () => {
  const { department, admin, leaver, remove } = await aLeaver();
  const stayer = await department.member();
  await admin.post(`/spots/${(await department.openSpot()).id}/help`).expect(200);

  await remove();
  await world.runJobs();

  const mailed = world.mails.map(({ to }) => to);
  expect(mailed).toContain(stayer.email);
  expect(mailed).not.toContain(leaver.email);
  expect(world.pushes.map(({ accountId }) => accountId)).not.toContain(leaver.accountId);
});

test('a spot under way keeps its worked hours, and only the rest opens', async () => {
  const { department, admin, leaver, remove } = await aLeaver();
  const spot = await department.spotHeldBy(leaver);
  world.setTime('2027-06-12 06:50');
  await leaver.post(`/spots/${spot.id}/clock-in`).expect(200);
  world.setTime('2027-06-12 11:00');

  await remove();

  expect((await admin.get(`/shifts/${spot.shiftId}`)).body.spots).toMatchObject([
    { assigneeId: leaver.id, end: at('2027-06-12 11:00'), clockedInAt: at('2027-06-12 06:50') },
    { assigneeId: null, start: at('2027-06-12 11:00'), end: at('2027-06-12 19:00') },
  ]);
});

test('their part of an otherwise open seat joins it again', async () => {
  const { department, admin, leaver, remove } = await aLeaver({ allowsPartShifts: true });
  const spot = await department.openSpot();
  await leaver.post(`/spots/${spot.id}/assign`, { start: at('2027-06-12 13:00') }).expect(200);

  await remove();

  expect((await admin.get(`/shifts/${spot.shiftId}`)).body.spots).toMatchObject([
    { assigneeId: null, start: at('2027-06-12 07:00'), end: at('2027-06-12 19:00') },
  ]);
});

test('others hear once of the spots that open this week', async () => {
  const { department, leaver, remove } = await aLeaver();
  const other = await department.member();
  for (const day of ['02', '03', '20']) {
    await department.spotHeldBy(leaver, {
      start: `2027-06-${day} 07:00`,
      end: `2027-06-${day} 19:00`,
    });
  }

  await remove();

  expect(await alertsOf(other)).toMatchObject([{ title: '2 open spots you can take' }]);
});

test('their own offer is cancelled, and its picker is told', async () => {
  const { department, leaver, remove } = await aLeaver({ requiresTradeApproval: true });
  const picker = await department.member();
  const { body: trade } = await leaver.post('/trades', {
    spotId: (await department.spotHeldBy(leaver)).id,
  });
  await picker.post(`/trades/${trade.id}/pick-up`).expect(200);

  await remove();

  expect((await picker.get(`/trades/${trade.id}`)).body.state).toBe('cancelled');
  expect((await alertsOf(picker))[0].title).toBe('Offer cancelled');
});

test('an offer that they had picked up is open to all again', async () => {
  const { department, leaver, remove } = await aLeaver({ requiresTradeApproval: true });
  const giver = await department.member();
  const { body: trade } = await giver.post('/trades', {
    spotId: (await department.spotHeldBy(giver)).id,
  });
  await leaver.post(`/trades/${trade.id}/pick-up`).expect(200);

  await remove();

  expect((await giver.get(`/trades/${trade.id}`)).body).toMatchObject({
    state: 'offered',
    toMemberId: null,
  });
});

test('an offer that was made to them is cancelled, and the giver is told why', async () => {
  const { department, leaver, remove } = await aLeaver();
  const giver = await department.member();
  const spot = await department.spotHeldBy(giver);
  const { body: trade } = await giver.post('/trades', { spotId: spot.id, toMemberId: leaver.id });

  await remove();

  expect((await giver.get(`/trades/${trade.id}`)).body.state).toBe('cancelled');
  expect((await alertsOf(giver))[0].body).toContain('Amir Darzi is no longer on the roster');
});

test('a sign-up that races the removal does not leave them on the spot', async () => {
  const { department, admin, leaver, remove } = await aLeaver();
  const spot = await department.openSpot();

  await race([leaver], [() => leaver.post(`/spots/${spot.id}/assign`), remove], 'members');

  expect((await seenBy(admin, spot)).assigneeId).toBeNull();
});

test('a removed member can be invited back', async () => {
  const { admin, leaver, remove } = await aLeaver();
  await remove();

  const { token } = await anInvitee(admin, { email: leaver.email });
  await accept(token, leaver.password);

  expect((await logIn(leaver)).body.status).toBe('signed_in');
});

test('a phone that was signed out by a removal stays so when its member is invited back', async () => {
  const { admin, leaver, remove } = await aLeaver();
  await remove();

  const { token } = await anInvitee(admin, { email: leaver.email });
  await accept(token, leaver.password).expect(204);

  expect((await leaver.get('/me')).status).toBe(401);
});
