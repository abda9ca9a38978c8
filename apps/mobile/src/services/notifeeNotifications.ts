import type { Event, Notification } from '@notifee/react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import { createTapRelay } from './tapRelay';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
  Storage,
} from './types';

const CHANNEL = {
  id: 'alerts',
  name: 'Shift alerts',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};
const ASKED_KEY = 'askedForNotifications';
const MARK_RED = '#D12F4B';

// Android holds 50 and iOS 64. Later reminders move up at later syncs.
const MAX_SCHEDULED = 50;

const targetSchema = z.object({
  departmentId: z.string(),
  shiftId: z.string().nullable().default(null),
});

/** Call it from the entry file: Android reports a tap before any screen exists. */
export function createNotifeeNotifications(storage: Storage): Notifications {
  const taps = createTapRelay();

  function reportTap(notification: Notification | undefined): void {
    const target = targetSchema.safeParse(notification?.data);
    if (notification?.id && target.success) taps.report(notification.id, target.data);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) reportTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    readPermission: () => readPermission(storage),

    async requestPermission() {
      await notifee.requestPermission();
      await storage.setItem(ASKED_KEY, 'true');
      return readPermission(storage);
    },

    async openSystemSettings() {
      // notifee's own calls do nothing on iOS.
      if (Platform.OS === 'ios') return Linking.openSettings();

      return (await readPermission(storage)) === 'grantedButLate'
        ? notifee.openAlarmPermissionSettings()
        : notifee.openNotificationSettings();
    },

    async show(notification) {
      if (!(await isAuthorized())) return;
      await notifee.createChannel(CHANNEL);
      await notifee.cancelTriggerNotification(notification.id);
      await notifee.displayNotification(toNotifee(notification));
    },

    readScheduledIds: () => notifee.getTriggerNotificationIds(),

    replaceScheduled,

    clear: () => notifee.cancelAllNotifications(),

    onTap(handler) {
      // iOS reports the tap that opened the app as an ordinary event.
      if (Platform.OS === 'android') {
        void notifee.getInitialNotification().then((initial) => reportTap(initial?.notification));
      }
      return taps.subscribe(handler);
    },
  };
}

async function readPermission(storage: Storage): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'notAsked';

  if (authorizationStatus === AuthorizationStatus.DENIED) {
    // Android has had the question since version 13, and reads as denied until it is put.
    const canBeUnasked = Platform.OS === 'android' && Platform.Version >= 33;
    return canBeUnasked && !(await storage.getItem(ASKED_KEY)) ? 'notAsked' : 'refused';
  }

  // Android lets the member turn off our one channel and leave the app's own switch on.
  if (await notifee.isChannelBlocked(CHANNEL.id)) return 'refused';
  return (await allowsExactAlarms()) ? 'granted' : 'grantedButLate';
}

/** Without permission, iOS answers each attempt to show or schedule with an error. */
async function isAuthorized(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus === AuthorizationStatus.AUTHORIZED;
}

/** From Android 14, only once the member has turned on "Alarms & reminders". Always true on iOS. */
async function allowsExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED;
}

async function replaceScheduled(notifications: ScheduledNotification[]): Promise<string[]> {
  await notifee.createChannel(CHANNEL);
  const earlierIds = await notifee.getTriggerNotificationIds();
  const wanted = (await isAuthorized()) ? notifications.slice(0, MAX_SCHEDULED) : [];
  // Both fire in Doze. notifee silently drops an exact alarm that is not allowed.
  const alarmType = (await allowsExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  const ids: string[] = [];

  for (const notification of wanted) {
    const timestamp = notification.at.getTime();
    // notifee throws on a time that has passed. The server's own alert covers that reminder.
    if (timestamp <= Date.now()) continue;

    await notifee.createTriggerNotification(toNotifee(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      alarmManager: { type: alarmType },
    });
    ids.push(notification.id);
  }

  // By id, because Android's "cancel all" returns early and can erase what is scheduled after it.
  await notifee.cancelTriggerNotifications(earlierIds.filter((id) => !ids.includes(id)));
  return ids;
}

function toNotifee({ id, title, body, target }: LocalNotification): Notification {
  const { departmentId, shiftId } = target;
  return {
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    // notifee refuses a null value.
    data: shiftId === null ? { departmentId } : { departmentId, shiftId },
    ios: { sound: 'default' },
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      color: MARK_RED,
      showTimestamp: true,
      // A reminder's alarm and the server's copy of it can land in the same instant.
      onlyAlertOnce: true,
      style: { type: AndroidStyle.BIGTEXT, text: asPlainText(body) },
      // Without this, a tap does not open the app.
      pressAction: { id: 'default' },
    },
  };
}

/** On Android, notifee reads text as HTML. */
function asPlainText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}
