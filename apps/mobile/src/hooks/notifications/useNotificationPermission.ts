import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { NotificationPermission } from '@/services/types';
import { onForeground } from '@/utils/onForeground';

type PermissionControls = {
  /** Null until the phone has answered. */
  permission: NotificationPermission | null;
  ask(): Promise<void>;
  openSystemSettings(): Promise<void>;
};

export function useNotificationPermission(): PermissionControls {
  const { notifications } = useServices();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    const read = (): void => void notifications.readPermission().then(setPermission);
    read();
    // The member may have changed it in the system's settings meanwhile.
    return onForeground(read);
  }, [notifications]);

  return {
    permission,
    ask: async () => setPermission(await notifications.requestPermission()),
    openSystemSettings: () => notifications.openSystemSettings(),
  };
}
