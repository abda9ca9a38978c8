import type { ReactNode } from 'react';

import { DiscardDialog } from '@/components/molecules';
import { useHeldTap } from '@/hooks/notifications/useNotificationTaps';

/** Asks before a tapped notification closes a sheet with typed text. */
export function HeldTapDialog(): ReactNode {
  const tap = useHeldTap();
  return tap && <DiscardDialog onDiscard={tap.accept} onKeep={tap.drop} />;
}
