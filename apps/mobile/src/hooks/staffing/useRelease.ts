import { type ForSpot, markOut, releaseSpot } from '@/data/services/staffing';
import { storeShift } from '@/data/shiftCache';
import type { MarkedOut, ReleaseBody, Shift } from '@rigseat/domain';

import { useWrite, type Write } from '../useWrite';

export function useRelease(): Write<ForSpot<ReleaseBody>, Shift> {
  return useWrite({ send: releaseSpot, store: storeShift, success: 'The spot is open again' });
}

export function useMarkOut(): Write<ForSpot<ReleaseBody>, MarkedOut> {
  return useWrite({
    send: markOut,
    store: (queryClient, { shift }) => storeShift(queryClient, shift),
    success: 'Marked out',
  });
}
