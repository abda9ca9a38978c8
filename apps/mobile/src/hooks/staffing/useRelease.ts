import type { ForSpot } from '@/data/services/shifts';
import { markOut, releaseSpot } from '@/data/services/staffing';
import { cacheShift } from '@/data/shiftCache';
import type { MarkedOut, ReleaseBody, Shift } from '@rigseat/domain';

import { useWrite, type Write } from '../useWrite';

export function useRelease(): Write<ForSpot<ReleaseBody>, Shift> {
  return useWrite({
    send: releaseSpot,
    updateCache: cacheShift,
    success: 'The spot is open again',
  });
}

export function useMarkOut(): Write<ForSpot<ReleaseBody>, MarkedOut> {
  return useWrite({
    send: markOut,
    updateCache: (queryClient, { shift }) => cacheShift(queryClient, shift),
    success: 'Marked out',
  });
}
