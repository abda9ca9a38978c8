import { screen, waitFor } from '@testing-library/react-native';

import { aReportDue, submitOffline, typeReport } from '../scenes/duty';
import { aDepartment, server } from '../server';
import { fillIn, openTab, signIn, tap } from '../steps';

describe('the report form', () => {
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
