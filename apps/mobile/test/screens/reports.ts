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

describe('reports and the background fetch', () => {
  const postsTo = (url, phone) => phone.network.requests.filter((call) => call === `POST ${url}`);
  const savedDrafts = (phone) =>
    JSON.parse(JSON.parse(phone.storage.rows.get('persist:drafts')).list);

  /** Submit was pressed offline. The signal came back after the app was closed. */
  async function aWaitingReport() {
    const scene = await aReportDue();
    await submitOffline(scene.phone);
    await waitFor(() => expect(savedDrafts(scene.phone)[0].submitted).not.toBeNull());
    scene.phone.screen.unmount();
    scene.phone.network.goOnline();
    return scene;
  }

  test('a closed app files a waiting report', async () => {
    const { member, phone, url } = await aWaitingReport();

    await phone.wakeClosedApp();

    expect(await member.get(url)).toMatchObject({ callCount: 3, notes: 'Brush fire on Route 9' });
  });

  test('the next fetch does not send it again', async () => {
    const { phone, url } = await aWaitingReport();
    await phone.wakeClosedApp();

    await phone.wakeClosedApp();

    expect(postsTo(url, phone)).toHaveLength(1);
  });

  test('an app left in the background stops counting the report that a fetch filed', async () => {
    const { phone } = await aReportDue();
    await submitOffline(phone);
    await screen.findByLabelText('My shifts, 1 waiting');
    phone.network.regainServer();

    await phone.backgroundSync.wake();

    expect(await screen.findByLabelText('My shifts')).toBeOnTheScreen();
  });

  test('a fetch does not send what the open app is sending', async () => {
    const { phone, url } = await aReportDue();
    await submitOffline(phone);
    const release = phone.network.hold(/^POST/);
    phone.network.goOnline();
    await waitFor(() => expect(postsTo(url, phone)).toHaveLength(1));

    await phone.backgroundSync.wake();
    release();

    await screen.findByText('Your report is filed');
    expect(postsTo(url, phone)).toHaveLength(1);
  });

  test('a report refused while the app is closed stays on the phone with the reason', async () => {
    const { phone } = await aWaitingReport();
    await server.setTime('2027-06-14 08:00');

    await phone.wakeClosedApp();

    phone.network.goOffline();
    phone.start();
    await openTab('My shifts');
    await tap('Reports close 24 hours after the shift ends');
    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Brush fire on Route 9');
  });

  test('a report that did not get through goes with the next fetch', async () => {
    const { member, phone, url } = await aWaitingReport();
    phone.network.failNext(`POST ${url}`);
    await phone.wakeClosedApp();

    await phone.wakeClosedApp();

    expect(await member.get(url)).toMatchObject({ callCount: 3 });
  });

  test("another member's session does not send it", async () => {
    const { department, phone, url } = await aWaitingReport();
    await phone.tokenStore.save((await department.member()).token);

    await phone.wakeClosedApp();

    expect(postsTo(url, phone)).toEqual([]);
  });

  test('a draft that was never submitted is not sent', async () => {
    const { phone, url } = await aReportDue();
    await typeReport();

    await phone.backgroundSync.wake();

    expect(postsTo(url, phone)).toEqual([]);
  });
});
