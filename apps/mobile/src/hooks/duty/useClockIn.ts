import { useDepartment } from '@/context/DepartmentContext';
import { clockIn } from '@/data/services/duty';
import { cacheClockIn } from '@/data/shiftCache';
import { type ClockIn, formatTime, type SpotSummary } from '@rigseat/domain';

import { useWrite, type Write } from '../useWrite';

export function useClockIn(): Write<SpotSummary, ClockIn> {
  const { timezone } = useDepartment();
  return useWrite({
    send: (api, spot: SpotSummary) => clockIn(api, spot.id),
    updateCache: cacheClockIn,
    success: ({ at }) => `You clocked in at ${formatTime(at, timezone)}`,
  });
}
