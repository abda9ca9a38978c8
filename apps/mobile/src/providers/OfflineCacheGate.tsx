import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { createOfflineCache } from '@/data/offline/offlineCache';
import { useServerClock } from '@/hooks/time/useServerClock';
import { monthOf } from '@rigseat/domain';

type Props = { accountId: string; departmentId: string; children: ReactNode };

/** Holds the screens back for the moment that it takes to read what the phone has saved. */
export function OfflineCacheGate({ accountId, departmentId, children }: Props): ReactNode {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const readClock = useServerClock();
  const [isRestored, setIsRestored] = useState(false);
  const [cache] = useState(() => {
    const readThisMonth = () => monthOf(readClock());
    return createOfflineCache({ storage, queryClient, accountId, departmentId, readThisMonth });
  });

  useEffect(() => {
    // Storage that cannot be read must not keep the app shut.
    const open = () => setIsRestored(true);
    cache.restore().then(open, open);
  }, [cache]);

  useEffect(() => (isRestored ? cache.keepSaving() : undefined), [cache, isRestored]);

  return isRestored && children;
}
