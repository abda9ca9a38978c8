import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/molecules';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { useStoreDispatch, useStoreSelector } from '@/store';
import { permissionPutOff } from '@/store/slices/notifications';

/** Says why before the system asks, since the system asks only once. */
export function PermissionPrompt(): ReactNode {
  const { permission, ask } = useNotificationPermission();
  const dispatch = useStoreDispatch();
  const isPutOff = useStoreSelector((state) => state.notifications.hasPutOffPermission);

  if (permission !== 'notAsked' || isPutOff) return null;

  return (
    <ConfirmDialog
      cancelLabel="Not now"
      confirmLabel="Turn on notifications"
      message="Rigseat reminds you before each shift, and tells you when a crew needs your help."
      onCancel={() => dispatch(permissionPutOff())}
      onConfirm={() => void ask()}
      title="Never miss a shift"
    />
  );
}
