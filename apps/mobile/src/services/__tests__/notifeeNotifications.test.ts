import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';

import { createMemoryStorage } from '../../../test/fakes/memoryStorage';
import { createNotifeeNotifications } from '../notifeeNotifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const { DISABLED, ENABLED } = AndroidNotificationSetting;
const { AUTHORIZED, DENIED } = AuthorizationStatus;

const reminder = {
  id: 'one',
  title: 'Day shift',
  body: '07:00',
  target: { departmentId: 'd', shiftId: 's' },
  at: new Date('2999-06-12T00:00:00Z'),
};

function notificationsWith({ authorizationStatus = AUTHORIZED, alarm = ENABLED }) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
  return createNotifeeNotifications(createMemoryStorage());
}

function lastAlarmType() {
  const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return trigger.alarmManager.type;
}

test('a reminder is an exact alarm where the system allows one', async () => {
  await notificationsWith({ alarm: ENABLED }).replaceScheduled([reminder]);

  expect(lastAlarmType()).toBe(AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE);
});

test('a reminder is still scheduled where exact alarms are not allowed', async () => {
  await notificationsWith({ alarm: DISABLED }).replaceScheduled([reminder]);

  expect(lastAlarmType()).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
});

test('without exact alarms the permission reads as granted but late', async () => {
  expect(await notificationsWith({ alarm: DISABLED }).readPermission()).toBe('grantedButLate');
});

test('a blocked channel reads as a refused permission', async () => {
  notifee.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await notificationsWith({ authorizationStatus: AUTHORIZED }).readPermission()).toBe(
    'refused',
  );
});

test('without permission no reminder is given to the system', async () => {
  const notifications = notificationsWith({ authorizationStatus: DENIED });

  expect(await notifications.replaceScheduled([reminder])).toEqual([]);
});

test('without permission no alert is given to the system', async () => {
  await notificationsWith({ authorizationStatus: DENIED }).show(reminder);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
