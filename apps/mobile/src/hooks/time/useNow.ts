import { useSyncExternalStore } from 'react';

import { useDepartment } from '@/context/DepartmentContext';
import { useStoreSelector } from '@/store';
import { type Instant, localDate, MINUTE, toInstant } from '@rigseat/domain';

const STEP_MS = 10_000;

function onEachSecond(listener: () => void): () => void {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

/** Renders again only when what `read` makes of the server's time has changed. */
function useClockReading<Reading extends string>(
  stepMs: number,
  read: (now: Instant) => Reading,
): Reading {
  const offsetMs = useStoreSelector((state) => state.connection.clockOffsetMs);

  return useSyncExternalStore(onEachSecond, () => {
    const serverTimeMs = Date.now() + offsetMs;
    return read(toInstant(serverTimeMs - (serverTimeMs % stepMs)));
  });
}

/** The server's time, moving on every ten seconds. */
export function useNow(): Instant {
  return useClockReading(STEP_MS, (now) => now);
}

/** Today's date in the department's zone. */
export function useToday(): string {
  const { timezone } = useDepartment();
  return useClockReading(MINUTE, (now) => localDate(now, timezone));
}
