import { useAlertDelivery } from '@/hooks/notifications/useAlertDelivery';
import { useLiveScreens } from '@/hooks/notifications/useLiveScreens';
import { useNotificationSync } from '@/hooks/notifications/useNotificationSync';
import { useNotificationTaps } from '@/hooks/notifications/useNotificationTaps';

/** Wires, once, all that reaches the app without the member touching a screen. */
export function Listeners(): null {
  useAlertDelivery();
  useNotificationSync();
  useLiveScreens();
  useNotificationTaps();
  return null;
}
