import { screen } from '@testing-library/react-native';

import { openApp } from '../phone';
import { aDepartment } from '../server';
import { fillIn, openShift, openTab, tap } from '../steps';

/** Ann holds June 12. */
async function aCrew({ requiresTradeApproval = false, requiredQuals = [] } = {}) {
  const department = await aDepartment({ requiresTradeApproval });
  const ann = await department.member({ displayName: 'Ann Giver', qualifications: requiredQuals });
  const bo = await department.member({ displayName: 'Bo Picker' });
  const spot = await department.spot({ assigneeId: ann.id, requiredQuals });
  const offer = (terms) => ann.post('/trades', { spotId: spot.id, ...terms });
  return { department, ann, bo, offer };
}

/** Bo has picked up Ann's offer. */
async function aPendingTrade() {
  const crew = await aCrew({ requiresTradeApproval: true });
  const officer = await crew.department.officer({ displayName: 'Rosa Okafor' });
  const url = `/trades/${(await crew.offer()).id}`;
  await crew.bo.post(`${url}/pick-up`);
  return { ...crew, officer, url };
}

async function pickUpTheOffer() {
  await openTab('Giveaways');
  await tap('Pick up');
  await tap('Yes, pick up');
}

async function openApprovals() {
  await openTab('Giveaways');
  await tap(/^Approvals/);
}

async function openMyTrades() {
  await openTab('My shifts');
  await tap('Trades', { role: 'radio' });
}

test('check 5: without approval, a pick-up completes the trade and the spot shows the picker', async () => {
  const { ann, bo } = await aCrew();
  const annsPhone = await openApp(ann);
  await openShift();
  await tap('Give away');
  await tap('Offer to everyone');
  await screen.findByText('Giving away');
  annsPhone.screen.unmount();
  await openApp(bo);

  await pickUpTheOffer();

  await openTab('Month');
  await openShift();
  expect(await screen.findByText('Bo Picker')).toBeOnTheScreen();
  expect((await bo.get('/me/trades')).trades).toMatchObject([{ state: 'completed' }]);
});

test('check 6: with approval, a pick-up is pending and the spot still shows the giver', async () => {
  const { bo, offer } = await aCrew({ requiresTradeApproval: true });
  await offer();
  await openApp(bo);

  await pickUpTheOffer();

  await openTab('Month');
  await openShift();
  expect(await screen.findByText('Trade pending')).toBeOnTheScreen();
  expect(screen.getByText('Ann Giver')).toBeOnTheScreen();
});

test('check 6: after an officer approves, the spot shows the picker', async () => {
  const { officer } = await aPendingTrade();
  await openApp(officer);
  await openApprovals();

  await tap('Approve');
  await tap('Yes, approve');

  await tap('Back');
  await openTab('Month');
  await openShift();
  expect(await screen.findByText('Bo Picker')).toBeOnTheScreen();
});

test("check 7: a decline keeps the giver on, reopens the offer and puts its reason in the picker's inbox", async () => {
  const { bo, officer } = await aPendingTrade();
  const officersPhone = await openApp(officer);
  await openApprovals();

  await tap('Decline');
  await fillIn('Reason', 'You would be on 36 hours');
  await tap('Decline trade');

  await screen.findByText('No trades waiting');
  officersPhone.screen.unmount();
  await openApp(bo);
  await openTab('Alerts');
  await tap(/^Unread · Trade declined · .*“You would be on 36 hours”/);
  expect(await screen.findByText('Ann Giver')).toBeOnTheScreen();
  expect(screen.getByText('Giving away')).toBeOnTheScreen();
});

test('a decline needs a reason', async () => {
  const { officer } = await aPendingTrade();
  await openApp(officer);
  await openApprovals();

  await tap('Decline');
  await tap('Decline trade');

  expect(await screen.findByText('Give a reason')).toBeOnTheScreen();
});

test('an officer can neither approve nor decline a trade that they are part of', async () => {
  const { department, offer } = await aCrew({ requiresTradeApproval: true });
  const picker = await department.officer();
  await department.officer();
  await picker.post(`/trades/${(await offer()).id}/pick-up`);
  await openApp(picker);

  await openApprovals();

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
});

test('a trade whose picker is no longer free can be declined but not approved', async () => {
  const { department, bo, officer } = await aPendingTrade();
  await department.spot({ station: 'Station 2', assigneeId: bo.id });
  await openApp(officer);

  await openApprovals();

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Decline' })).toBeEnabled();
});

test("an officer's Giveaways tab counts offers that they can take and trades to decide", async () => {
  const { department, ann, officer } = await aPendingTrade();
  const night = { start: '2027-06-13 19:00', end: '2027-06-14 07:00', assigneeId: ann.id };
  await ann.post('/trades', { spotId: (await department.spot(night)).id });

  await openApp(officer);

  expect(await screen.findByLabelText('Giveaways, 2 waiting')).toBeOnTheScreen();
});

test('an offer that the member cannot take shows the reason in place of Pick up', async () => {
  const { bo, offer } = await aCrew({ requiredQuals: ['engineer'] });
  await offer();
  await openApp(bo);

  await openTab('Giveaways');

  expect(await screen.findByText('Requires Engineer')).toBeOnTheScreen();
  expect(screen.queryByText('Pick up')).toBeNull();
});

test('a member who picks up too late is told why', async () => {
  const { ann, bo, offer } = await aCrew();
  const trade = await offer();
  await openApp(bo);
  await openTab('Giveaways');
  await tap('Pick up');
  await ann.post(`/trades/${trade.id}/cancel`);

  await tap('Yes, pick up');

  expect(await screen.findByText('This offer was cancelled')).toBeOnTheScreen();
});

test("accepting a swap puts the giver's shift in place of the member's own", async () => {
  const { department, bo, offer } = await aCrew();
  const night = { name: 'Night', start: '2027-06-13 19:00', end: '2027-06-14 07:00' };
  const returnSpot = await department.spot({ ...night, assigneeId: bo.id });
  await offer({ toMemberId: bo.id, returnSpotId: returnSpot.id });
  await openApp(bo);
  await openTab('Giveaways');

  await tap('Accept swap');
  await tap('Yes, swap');

  await openTab('My shifts');
  expect(await screen.findByText('Day · Crew')).toBeOnTheScreen();
  expect(screen.queryByText('Night · Crew')).toBeNull();
});

test('a member turns down an offer that was made to them alone', async () => {
  const { bo, offer } = await aCrew();
  await offer({ toMemberId: bo.id });
  await openApp(bo);
  await openMyTrades();

  await tap('Turn down');
  await tap('Yes, turn down');

  expect(await screen.findByText('You turned the offer down.')).toBeOnTheScreen();
});

test('a giver cancels their offer from My shifts', async () => {
  const { ann, offer } = await aCrew();
  await offer();
  await openApp(ann);
  await openMyTrades();

  await tap('Cancel offer');
  await tap('Yes, cancel offer');

  expect(await screen.findByText('You cancelled the offer.')).toBeOnTheScreen();
});

test('a picker backs out of a pending trade from My shifts', async () => {
  const { bo } = await aPendingTrade();
  await openApp(bo);
  await openMyTrades();

  await tap('Back out');
  await tap('Yes, back out');

  expect(await screen.findByText('You backed out.')).toBeOnTheScreen();
});

test('a picker still sees a decline and its reason after someone else picks up', async () => {
  const { department, bo, officer, url } = await aPendingTrade();
  await officer.post(`${url}/decline`, { toMemberId: bo.id, reason: 'Rest first' });
  await (await department.member()).post(`${url}/pick-up`);
  await openApp(bo);

  await openMyTrades();

  expect(await screen.findByText('Rosa Okafor declined the trade: “Rest first”')).toBeOnTheScreen();
});
