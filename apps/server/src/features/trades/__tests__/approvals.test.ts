import { expect, test } from 'vitest';

import { aDepartment, alertsOf, race, seenBy } from '../../../../test/harness';
import { anOffer, aPendingTrade } from './builders';

async function tradeAlertsOf(person) {
  return (await alertsOf(person)).filter(({ type }) => type === 'tradeUpdate');
}

test("a pending trade leaves the spot the giver's", async () => {
  const { giver, spot } = await aPendingTrade();

  expect(await seenBy(giver, spot)).toMatchObject({
    assigneeId: giver.id,
    offer: { state: 'pending' },
  });
});

test('approval hands the spot over', async () => {
  const { officer, picker, spot, trade, decision } = await aPendingTrade();

  await officer.post(`${trade}/approve`, decision);

  expect((await seenBy(picker, spot)).assigneeId).toBe(picker.id);
});

test('the history keeps each step and who took it', async () => {
  const { giver, picker, officer, trade, decision } = await aPendingTrade();

  const response = await officer.post(`${trade}/approve`, decision);

  expect(response.body.history).toMatchObject([
    { step: 'offered', actorName: giver.displayName },
    { step: 'pickedUp', actorName: picker.displayName },
    { step: 'approved', actorName: officer.displayName, at: '2027-06-01T17:00:00.000Z' },
  ]);
});

test('a declined trade is on offer to everyone again', async () => {
  const { officer, trade, decision } = await aPendingTrade();

  const response = await officer.post(`${trade}/decline`, decision);

  expect(response.body).toMatchObject({
    state: 'offered',
    toMemberId: null,
    declineReason: 'Too many hours',
  });
});

test('a decline needs a reason', async () => {
  const { officer, trade, decision } = await aPendingTrade();

  const response = await officer.post(`${trade}/decline`, { ...decision, reason: ' ' });

  expect(response.body.fields).toEqual({ reason: 'Give a reason' });
});

test('a declined picker still finds the trade and the reason among their own', async () => {
  const { officer, picker, trade, decision } = await aPendingTrade();
  await officer.post(`${trade}/decline`, decision);

  const response = await picker.get('/me/trades');

  expect(response.body.trades[0].history.at(-1)).toMatchObject({
    pickerId: picker.id,
    reason: 'Too many hours',
  });
});

test('a pick-up is told to the giver and the officer, but not to the picker', async () => {
  const { giver, picker, officer } = await aPendingTrade();

  const inboxes = await Promise.all([giver, officer, picker].map(tradeAlertsOf));

  expect(inboxes.map((alerts) => alerts.length)).toEqual([1, 1, 0]);
});

test('a picker who backs out leaves the offer open', async () => {
  const { picker, trade } = await aPendingTrade();

  expect((await picker.post(`${trade}/back-out`)).body).toMatchObject({
    state: 'offered',
    toMemberId: null,
  });
});

test('an officer who still sees an earlier picker cannot approve the new one', async () => {
  const { department, officer, trade, decision } = await aPendingTrade();
  const next = await department.member();
  await officer.post(`${trade}/decline`, decision);
  await next.post(`${trade}/pick-up`);

  await officer.post(`${trade}/approve`, decision).expect(409);

  expect((await next.get(trade)).body).toMatchObject({ state: 'pending', toMemberId: next.id });
});

test('of an approval and a decline at once, one stands', async () => {
  const { department, officer, spot, trade, decision } = await aPendingTrade();
  const other = await department.officer();

  const responses = await race(
    [spot],
    [
      () => officer.post(`${trade}/approve`, decision),
      () => other.post(`${trade}/decline`, decision),
    ],
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test("approval is refused when the picker's card no longer lasts the night", async () => {
  const department = await aDepartment({ requiresTradeApproval: true });
  const [giver, picker] = [
    await department.member(),
    await department.member({ qualifications: ['medic'] }),
  ];
  const admin = await department.admin();
  const spot = await department.spotHeldBy(giver, {
    requiredQuals: ['medic'],
    start: '2027-06-12 19:00',
    end: '2027-06-13 07:00',
  });
  const { body: trade } = await giver.post('/trades', { spotId: spot.id });
  await picker.post(`/trades/${trade.id}/pick-up`);
  await admin.put(`/members/${picker.id}/certifications`, {
    certifications: [{ qualification: 'medic', expiresOn: '2027-06-12' }],
  });

  const response = await admin.post(`/trades/${trade.id}/approve`, { toMemberId: picker.id });

  expect(response.body.code).toBe('certification_expired');
});

test('an officer does not decide their own trade while another officer can', async () => {
  const { department, trade } = await anOffer({ requiresTradeApproval: true });
  const officer = await department.officer();
  await department.officer();
  await officer.post(`${trade}/pick-up`);

  expect((await officer.post(`${trade}/approve`, { toMemberId: officer.id })).body.code).toBe(
    'own_trade',
  );
});

test('an officer decides their own trade when no other can sign in', async () => {
  const { department, trade } = await anOffer({ requiresTradeApproval: true });
  const officer = await department.officer();
  await department.officer({ hasAccount: false });
  await officer.post(`${trade}/pick-up`);

  expect((await officer.post(`${trade}/approve`, { toMemberId: officer.id })).body.state).toBe(
    'completed',
  );
});

test('other members do not learn who was declined, or why', async () => {
  const { department, officer, trade, decision } = await aPendingTrade();
  await officer.post(`${trade}/decline`, decision).expect(200);

  const response = await (await department.member()).get('/giveaways');

  expect(response.body.trades).toMatchObject([
    { declineReason: null, history: [{ step: 'offered' }] },
  ]);
});
