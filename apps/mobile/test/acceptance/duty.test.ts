import { screen, waitFor } from '@testing-library/react-native';

import { MINUTE } from '@rigseat/domain';

import { openApp } from '../phone';
import { aDepartment, server } from '../server';
import { fillIn, openShift, openTab, signIn, tap } from '../steps';

const NIGHT_BEFORE = { name: 'Night', start: '2027-06-11 19:00', end: '2027-06-12 07:00' };

/** A member who holds June 12, 07:00 to 19:00. */
async function anAssignee(settings) {
  const department = await aDepartment(settings);
  const member = await department.member();
  const spot = await department.spot({ assigneeId: member.id });
  return { department, member, spot };
}

/** The same member, clocked in, with the app open ten minutes after the shift. */
async function aReportDue() {
  const { department, member, spot } = await anAssignee();
  await server.setTime('2027-06-12 06:50');
  await member.post(`/spots/${spot.id}/clock-in`);
  await server.setTime('2027-06-12 19:10');
  return { department, member, phone: await openApp(member), url: `/spots/${spot.id}/report` };
}

async function typeReport(callCount = '3') {
  await tap('File report');
  await fillIn('Call count', callCount);
  await fillIn('Notes', 'Brush fire on Route 9');
}

async function submitOffline(phone) {
  await screen.findByText('File report');
  phone.network.goOffline();
  await typeReport();
  await tap('Submit');
  await tap('Done');
}

describe('clocking in', () => {
  afterEach(() => jest.restoreAllMocks());

  test('check 9: two hours before the shift, Clock in is hidden', async () => {
    const { member } = await anAssignee();
    await server.setTime('2027-06-12 05:00');
    await openApp(member);
    await screen.findByText('Starts in 2 h');

    await openShift();

    await screen.findByText('Give away');
    expect(screen.queryByText('Clock in', { includeHiddenElements: true })).toBeNull();
  });

  test('check 9: twenty minutes before the shift, clocking in records the time', async () => {
    const { member } = await anAssignee();
    await server.setTime('2027-06-12 06:40');
    await openApp(member);
    await openShift();

    await tap('Clock in');

    expect(await screen.findByText('Clocked in 06:40')).toBeOnTheScreen();
  });

  test('Clock in appears on Month by itself when the window opens', async () => {
    const { member } = await anAssignee();
    await server.setTime('2027-06-12 06:29');
    const phone = await openApp(member);
    await screen.findByText('Starts in 31 min');
    expect(screen.queryByText('Clock in')).toBeNull();

    await server.setTime('2027-06-12 06:30');
    phone.network.hold();
    jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + MINUTE);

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

describe('the report form', () => {
  test('check 10: before clock-in, File report is unavailable', async () => {
    const { member } = await anAssignee();
    await server.setTime('2027-06-12 08:00');
    await openApp(member);

    await openShift();

    await screen.findByText('Clock in');
    expect(screen.queryByText('File report', { includeHiddenElements: true })).toBeNull();
  });

  test('check 10: after clock-in, a call count of 150 is rejected', async () => {
    await aReportDue();
    await openShift();

    await typeReport('150');
    await tap('Submit');

    expect(await screen.findByText('Enter a whole number from 0 to 99')).toBeOnTheScreen();
  });

  test('an end time on the next evening is rejected under its field', async () => {
    await aReportDue();
    await typeReport();

    await tap('End date, Sat, Jun 12');
    await fillIn('date picker', '2027-06-13');
    await tap('Submit');

    expect(await screen.findByText(/^The end time is past the shift’s end/)).toBeOnTheScreen();
  });

  test('a filed report can be read again', async () => {
    await aReportDue();
    await typeReport();
    await tap('End time, 19:00');
    await fillIn('time picker', '18:30');
    await tap('Submit');

    await openTab('My shifts');
    await tap('Past', { role: 'radio' });
    await tap('Read report');

    expect(await screen.findByText('Ended Sat, Jun 12 at 18:30')).toBeOnTheScreen();
    expect(screen.getByText('Brush fire on Route 9')).toBeOnTheScreen();
  });
});

describe('drafts', () => {
  test('a report submitted offline is filed once, despite a restart and a lost answer', async () => {
    const { member, phone, url } = await aReportDue();
    await submitOffline(phone);
    phone.start();
    await screen.findByText(/^Offline/);

    const answerLost = phone.network.loseNextAnswer(`POST ${url}`);
    phone.network.goOnline();
    await answerLost;
    phone.start();

    expect(await screen.findByText('Your report is filed')).toBeOnTheScreen();
    expect(await member.get(url)).toMatchObject({ callCount: 3, notes: 'Brush fire on Route 9' });
    expect(phone.network.requests.filter((call) => call === `POST ${url}`)).toHaveLength(2);
  });

  test('a draft that was never submitted outlives a restart and is not sent', async () => {
    const { phone, url } = await aReportDue();
    await typeReport();
    await tap('Back');
    await screen.findByLabelText('My shifts, 1 waiting');

    phone.start();

    await tap('File report');
    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Brush fire on Route 9');
    expect(phone.network.requests).not.toContain(`POST ${url}`);
  });

  test('a refused report stays on the phone with the reason', async () => {
    const { phone } = await aReportDue();
    await submitOffline(phone);
    await server.setTime('2027-06-14 08:00');

    phone.network.goOnline();

    await openTab('My shifts');
    await tap('Reports close 24 hours after the shift ends');
    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Brush fire on Route 9');
  });

  test('a report that meets a 401 is filed when its author signs in again', async () => {
    const { member, phone } = await aReportDue();
    await submitOffline(phone);
    await member.post('/auth/logout');
    phone.network.goOnline();

    await signIn(member);

    expect(await screen.findByText('Your report is filed')).toBeOnTheScreen();
  });

  test('the next person to sign in on the phone does not see the draft', async () => {
    const { department, member, phone } = await aReportDue();
    await submitOffline(phone);
    await member.post('/auth/logout');
    phone.network.goOnline();

    await signIn(await department.member());

    await openTab('My shifts');
    await screen.findByText('No upcoming shifts');
    expect(screen.queryByText('Unsent report')).toBeNull();
  });

  test('a waiting report goes to its own department while another is open', async () => {
    const { member, phone } = await aReportDue();
    await submitOffline(phone);
    await (await aDepartment({ name: 'Pine Ridge' })).member({ email: member.email });
    await member.post('/auth/logout');
    phone.network.goOnline();

    await signIn(member);
    await tap('Pine Ridge');

    expect(await screen.findByText('Your report is filed')).toBeOnTheScreen();
  });

  test('signing out warns of an unsent report, and then clears it', async () => {
    const { phone } = await aReportDue();
    await submitOffline(phone);
    await openTab('Settings');

    await tap('Sign out');
    await screen.findByText(/^You have 1 unsent report,/);
    await tap('Delete and sign out');

    await waitFor(() => expect([...phone.storage.rows.values()].join()).not.toContain('Brush'));
  });

  test('a waiting report can be reopened and discarded', async () => {
    const { phone } = await aReportDue();
    await submitOffline(phone);
    await openTab('My shifts, 1 waiting');
    await tap('Waiting to send');

    await tap('Edit report');
    await tap('Discard');
    await tap('Yes, discard');

    expect(await screen.findByLabelText('My shifts')).toBeOnTheScreen();
  });

  test('the member is told when the phone cannot save a draft', async () => {
    const { phone } = await aReportDue();
    phone.storage.setItem = async (key) => {
      if (key === 'persist:drafts') throw new Error('The disk is full');
    };

    await typeReport();

    expect(await screen.findByText(/^This phone can't save your report/)).toBeOnTheScreen();
  });
});
