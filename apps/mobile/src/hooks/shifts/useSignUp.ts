import { assignSpot, type ForSpot } from '@/data/services/shifts';
import { cacheShift } from '@/data/shiftCache';
import type { Part, Shift } from '@rigseat/domain';

import { useWrite, type Write } from '../useWrite';

export function useSignUp(): Write<ForSpot<Part>, Shift> {
  return useWrite({ send: assignSpot, updateCache: cacheShift, success: "You're signed up" });
}
