import { screen } from '@testing-library/react-native';

import { openApp } from '../phone';
import { aCrew, aPendingTrade, openApprovals } from '../scenes/trades';
import { openTab, tap } from '../steps';

async function openMyTrades() {
  await openTab('My shifts');
  await tap('Trades', { role: 'radio' });
}

describe('trades', () => {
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

    expect(
      await screen.findByText('Rosa Okafor declined the trade: “Rest first”'),
    ).toBeOnTheScreen();
  });
});
