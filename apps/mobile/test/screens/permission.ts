import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { aPhone } from '../phone';
import { aMember } from '../server';
import { openTab, tap } from '../steps';

describe('the permission to notify', () => {
  async function openAppWith(permission) {
    const phone = await aPhone(await aMember());
    phone.notifications.permission = permission;
    phone.start();
    return phone;
  }

  test('the app says why, and then the system asks', async () => {
    const phone = await openAppWith('notAsked');
    await screen.findByText(/^Rigseat reminds you before each shift/);
    expect(phone.notifications.permission).toBe('notAsked');

    await tap('Turn on notifications');

    expect(phone.notifications.permission).toBe('granted');
  });

  test('"Not now" closes the question without spending the system\'s', async () => {
    const phone = await openAppWith('notAsked');

    await tap('Not now');

    await waitFor(() => expect(screen.queryByText('Never miss a shift')).not.toBeOnTheScreen());
    expect(phone.notifications.permission).toBe('notAsked');
  });

  test('Settings leads to the switch that puts reminders on time', async () => {
    const phone = await openAppWith('grantedButLate');
    await openTab('Settings');

    await tap('Allow alarms');

    expect(phone.notifications.permission).toBe('granted');
  });

  test("Settings notices a change made in the system's settings", async () => {
    const phone = await openAppWith('granted');
    await openTab('Settings');
    await screen.findByRole('radio', { name: '1 hour' });

    phone.notifications.permission = 'refused';
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));

    expect(await screen.findByText('Push off — e-mail only')).toBeOnTheScreen();
  });
});
