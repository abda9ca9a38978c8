import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { aPhone, openApp } from '../phone';
import { aDepartment, aMember, server } from '../server';
import { fillIn, openTab, tap } from '../steps';

async function openSettings(details) {
  const member = await aMember(details);
  const phone = await openApp(member);
  await openTab('Settings');
  return { member, phone };
}

async function switchOff(label) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', false);
}

describe('Settings', () => {
  test('quick changes to the alerts are all saved', async () => {
    const { member } = await openSettings();

    await switchOff('Shift reminders by e-mail');
    await switchOff('Open spots by push');
    await tap('1 hour', { role: 'radio' });

    const changed = { reminderEmail: false, openSpotPush: false, leadHours: 1 };
    await waitFor(async () => expect(await member.get('/me/prefs')).toMatchObject(changed));
  });

  test('a choice that could not be saved moves back and says so', async () => {
    const { phone } = await openSettings();
    phone.network.failNext('PUT /me/prefs');

    await tap('1 hour', { role: 'radio' });

    expect(await screen.findByText(/^Can't reach Rigseat/)).toBeOnTheScreen();
    expect(await screen.findByRole('radio', { name: '12 hours' })).toBeChecked();
  });

  test('a refused permission shows "Push off — e-mail only"', async () => {
    const phone = await aPhone(await aMember());
    phone.notifications.permission = 'refused';
    phone.start();

    await openTab('Settings');

    expect(await screen.findByText('Push off — e-mail only')).toBeOnTheScreen();
  });

  test('a certification that is near its end counts the days left', async () => {
    await server.setTime('2027-06-01 23:30');

    await openSettings({ qualifications: ['emt'], certifications: { emt: '2027-06-17' } });

    expect(await screen.findByText('16 days left')).toBeOnTheScreen();
  });

  test('a member of two departments switches between them', async () => {
    const email = 'nell@example.org';
    await (await aDepartment({ name: 'Pine Ridge' })).member({ email });
    await openSettings({ email });

    await tap('Switch department');
    await tap('Pine Ridge');

    await openTab('Settings');
    expect(await screen.findByText('Member · Pine Ridge')).toBeOnTheScreen();
  });
});

describe('Time away', () => {
  test('a member adds dates', async () => {
    await openSettings();
    await tap('Time away');
    await tap('Add time away');

    await tap(/^Last day/);
    await fillIn('date picker', '2027-06-07');
    await tap('Save');

    expect(await screen.findByText('Jun 1 – Jun 7, 2027')).toBeOnTheScreen();
  });

  test('a member adds weekly hours', async () => {
    await openSettings();
    await tap('Time away');
    await tap('Add time away');

    await tap('Every week', { role: 'radio' });
    await tap('Wednesday', { role: 'checkbox' });
    await tap('Monday', { role: 'checkbox' });
    await tap('Save');

    expect(await screen.findByText('Every Mon and Wed')).toBeOnTheScreen();
  });

  test('a member removes an entry', async () => {
    const { member } = await openSettings();
    const day = '2027-07-04';
    await member.post('/me/time-away', { kind: 'dates', firstDay: day, lastDay: day });
    await tap('Time away');

    await tap('Remove Jul 4, 2027');

    expect(await screen.findByText('No time away')).toBeOnTheScreen();
  });
});

describe('Calendar subscription', () => {
  async function createLink() {
    const { member } = await openSettings();
    await tap('Calendar subscription');
    await tap('Create link');
    return member;
  }

  test("Subscribe hands the link to the phone's calendar", async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await createLink();

    await tap('Subscribe');

    const feed = 'webcal://rigseat.example.org/calendar.ics?token=';
    expect(openURL).toHaveBeenCalledWith(expect.stringContaining(feed));
  });

  test("Share link opens the phone's share sheet", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue();
    const member = await createLink();

    await tap('Share link');

    expect(share).toHaveBeenCalledWith({ message: (await member.get('/me/calendar')).url });
  });

  test('a revoked link is gone', async () => {
    const member = await createLink();

    await tap('Revoke link');
    await tap('Yes, revoke');

    await screen.findByText('Create link');
    expect(await member.get('/me/calendar')).toEqual({ url: null });
  });
});
