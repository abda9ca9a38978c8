import { useCallback } from 'react';

import { useWholeStore } from '@/store';
import { type Instant, toInstant } from '@rigseat/domain';

/** Reads the server's time, whatever the phone's own clock says. To draw with it, see `useNow`. */
export function useServerClock(): () => Instant {
  const store = useWholeStore();
  return useCallback(
    () => toInstant(Date.now() + store.getState().connection.clockOffsetMs),
    [store],
  );
}
