import { correctTimes, type ForSpot } from '@/data/services/staffing';
import { storeShift } from '@/data/shiftCache';
import type { CorrectionBody, Shift } from '@rigseat/domain';

import { useWrite, type Write } from '../useWrite';

export function useCorrectTimes(): Write<ForSpot<CorrectionBody>, Shift> {
  return useWrite({ send: correctTimes, store: storeShift, success: 'Times corrected' });
}
