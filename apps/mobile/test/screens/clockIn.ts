import { screen } from '@testing-library/react-native';

import { MINUTE } from '@rigseat/domain';

import { letTimePass, openApp } from '../phone';
import { anAssignee, typeReport } from '../scenes/duty';
import { server } from '../server';
import { tap } from '../steps';

const NIGHT_BEFORE = { name: 'Night', start: '2027-06-11 19:00', end: '2027-06-12 07:00' };

describe('clocking in', () => {
  test('a report can be begun when the signal ends right after the clock-in', async () => {
    const { member } = await anAssignee();
    await server.setTime('2027-06-12 06:40');
    const phone = await openApp(member);
    await screen.findByText('Clock in');
    phone.network.hold(/^GET/);

    await tap('Clock in');

    expect(await screen.findByText('File report')).toBeOnTheScreen();
  });

  test('Clock in appears on Month by itself when the window opens', async () => {
    const { member } = await anAssignee();
    await server.setTime('2027-06-12 06:29');
    const phone = await openApp(member);
    await screen.findByText('Starts in 31 min');
    // A restart with no answers, since each answer would set the app's clock back.
    phone.network.hold();
    phone.start();
    await screen.findByText('Starts in 31 min');
    expect(screen.queryByText('Clock in')).toBeNull();

    letTimePass(MINUTE);

    expect(await screen.findByText('Clock in')).toBeOnTheScreen();
  });

  test('back to back, a member clocks in for the second shift and still reports the first', async () => {
    const { department, member } = await anAssignee();
    const night = await department.spot({ ...NIGHT_BEFORE, assigneeId: member.id });
    await server.setTime('2027-06-11 18:50');
    await member.post(`/spots/${night.id}/clock-in`);
    await server.setTime('2027-06-12 06:45');
    const phone = await openApp(member);

    await tap('Clock in');
    await screen.findByText('You clocked in at 06:45');
    await server.setTime('2027-06-12 07:10');
    phone.start();
    await screen.findByText('Report due · Night');
    await typeReport();
    await tap('Submit');

    expect(await screen.findByText('On duty · Day')).toBeOnTheScreen();
    expect((await member.get(`/spots/${night.id}/report`)).endAt).toBe('2027-06-12T12:00:00.000Z');
  });
});
