import { applySync } from '@/utils/notifications/notifier';

import { createFakeNotifications } from '../../../dev/standIns/fakeNotifications';
import { createMemoryStorage } from '../../../test/fakes/memoryStorage';
import { resumeBackgroundSync, stopNotifying } from '../syncInBackground';

async function aSyncedPhone() {
  const phone = {
    storage: createMemoryStorage(),
    notifications: createFakeNotifications('granted'),
    backgroundSync: { start: jest.fn(), stop: jest.fn() },
  };
  await applySync(phone, { alerts: [], reminders: [] });
  return phone;
}

test('a launch with no screens takes up the background sync', async () => {
  const phone = await aSyncedPhone();

  await resumeBackgroundSync(phone);

  expect(phone.backgroundSync.start).toHaveBeenCalledTimes(1);
});

test('a launch after a sign-out starts no background sync', async () => {
  const phone = await aSyncedPhone();
  await stopNotifying(phone);

  await resumeBackgroundSync(phone);

  expect(phone.backgroundSync.start).not.toHaveBeenCalled();
});
