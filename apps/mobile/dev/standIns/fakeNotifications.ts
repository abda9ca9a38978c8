import { createTapRelay } from '@/services/tapRelay';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  NotificationTarget,
  ScheduledNotification,
} from '@/services/types';

type FakeNotifications = Notifications & {
  permission: NotificationPermission;
  /** What the member answers when asked for permission. */
  answer: NotificationPermission;
  shown: LocalNotification[];
  scheduled: ScheduledNotification[];
  tap(target: NotificationTarget): void;
};

/** Keeps in memory what a phone would show. */
export function createFakeNotifications(permission: NotificationPermission): FakeNotifications {
  const taps = createTapRelay();
  let tapCount = 0;

  const fake: FakeNotifications = {
    permission,
    answer: 'granted',
    shown: [],
    scheduled: [],
    tap: (target) => taps.report(`tap ${++tapCount}`, target),

    readPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'notAsked') fake.permission = fake.answer;
      return fake.permission;
    },
    async openSystemSettings() {
      fake.permission = 'granted';
    },
    async show(notification) {
      fake.shown.push(notification);
      fake.scheduled = fake.scheduled.filter(({ id }) => id !== notification.id);
    },
    readScheduledIds: async () => fake.scheduled.map(({ id }) => id),
    async replaceScheduled(notifications) {
      fake.scheduled = notifications;
      return fake.readScheduledIds();
    },
    async clear() {
      fake.shown = [];
      fake.scheduled = [];
    },
    onTap: taps.subscribe,
  };
  return fake;
}
