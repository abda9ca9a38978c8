import type { NotificationTarget, Unsubscribe } from './types';

type Handler = (target: NotificationTarget) => void;

type TapRelay = {
  report(notificationId: string, target: NotificationTarget): void;
  subscribe(handler: Handler): Unsubscribe;
};

/** The system can report one tap twice, and before the app listens. This passes it on once. */
export function createTapRelay(): TapRelay {
  const tappedIds = new Set<string>();
  let listener: Handler | undefined;
  let waiting: NotificationTarget | undefined;

  return {
    report(notificationId, target) {
      if (tappedIds.has(notificationId)) return;
      tappedIds.add(notificationId);
      if (listener) listener(target);
      else waiting = target;
    },

    subscribe(handler) {
      listener = handler;
      if (waiting) handler(waiting);
      waiting = undefined;
      return () => {
        listener = undefined;
      };
    },
  };
}
