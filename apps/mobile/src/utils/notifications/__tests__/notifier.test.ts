import { createFakeNotifications } from '../../../../dev/standIns/fakeNotifications';
import { createMemoryStorage } from '../../../../test/fakes/memoryStorage';
import { applySync, showAlert } from '../notifier';

const notice = { id: 'one', title: 'Day shift', body: '07:00', departmentId: 'd', shiftId: 's' };
const asAlert = { alerts: [{ ...notice, createdAt: '2027-06-12T00:00:00Z' }], reminders: [] };
const asReminder = { alerts: [], reminders: [{ ...notice, at: '2027-06-12T00:00:00Z' }] };
const nothing = { alerts: [], reminders: [] };

async function aPhoneSyncedWith(firstSync) {
  const phone = {
    storage: createMemoryStorage(),
    notifications: createFakeNotifications('granted'),
  };
  await applySync(phone, firstSync);
  return phone;
}

function fireScheduled({ notifications }) {
  notifications.shown.push(...notifications.scheduled.splice(0));
}

const shownIds = (phone) => phone.notifications.shown.map(({ id }) => id);

test('alerts from before the sign-in do not ring', async () => {
  const phone = await aPhoneSyncedWith(asAlert);

  await applySync(phone, asAlert);

  expect(shownIds(phone)).toEqual([]);
});

test('an alert that comes by the socket and by a sync at once shows once', async () => {
  const phone = await aPhoneSyncedWith(nothing);

  await Promise.all([
    showAlert(phone, notice),
    showAlert(phone, notice),
    applySync(phone, asAlert),
  ]);

  expect(shownIds(phone)).toEqual(['one']);
});

test("a reminder that fired on the phone is not repeated by the server's alert", async () => {
  const phone = await aPhoneSyncedWith(asReminder);
  fireScheduled(phone);
  await applySync(phone, nothing);

  await showAlert(phone, notice);

  expect(shownIds(phone)).toEqual(['one']);
});

test("the server's alert takes the place of a reminder that is late on the phone", async () => {
  const phone = await aPhoneSyncedWith(asReminder);

  await applySync(phone, asAlert);
  fireScheduled(phone);

  expect(shownIds(phone)).toEqual(['one']);
});

test('a reminder that was dropped before it fired can still arrive as an alert', async () => {
  const phone = await aPhoneSyncedWith(asReminder);
  await applySync(phone, nothing);

  await showAlert(phone, notice);

  expect(shownIds(phone)).toEqual(['one']);
});

test('a slow sync does not schedule a reminder that has been shown', async () => {
  const phone = await aPhoneSyncedWith(nothing);
  await showAlert(phone, notice);

  await applySync(phone, asReminder);

  expect(phone.notifications.scheduled).toEqual([]);
});
