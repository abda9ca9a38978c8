import { useDepartment } from '@/context/DepartmentContext';
import { clockIn } from '@/data/services/duty';
import { type ClockIn, formatTime } from '@rigseat/domain';

import { useWrite, type Write } from '../useWrite';

/** `run` takes the spot's id. */
export function useClockIn(): Write<string, ClockIn> {
  const { timezone } = useDepartment();
  return useWrite({
    send: clockIn,
    success: ({ at }) => `You clocked in at ${formatTime(at, timezone)}`,
  });
}
