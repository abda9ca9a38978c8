import type { ForSpot } from '@/data/services/shifts';
import { correctTimes } from '@/data/services/staffing';
import { cacheShift } from '@/data/shiftCache';
import type { CorrectionBody, Shift } from '@rigseat/domain';

import { useWrite, type Write } from '../useWrite';

export function useCorrectTimes(): Write<ForSpot<CorrectionBody>, Shift> {
  return useWrite({ send: correctTimes, updateCache: cacheShift, success: 'Times corrected' });
}
