import { assignSpot } from '@/data/services/shifts';
import { storeShift } from '@/data/shiftCache';
import type { Part, Shift } from '@rigseat/domain';

import { useWrite, type Write } from '../useWrite';

export function useSignUp(): Write<Part & { spotId: string }, Shift> {
  return useWrite({ send: assignSpot, store: storeShift, success: "You're signed up" });
}
