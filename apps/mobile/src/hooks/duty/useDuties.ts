import { useDepartment } from '@/context/DepartmentContext';
import { type Duty, findMostPressing, toDuties } from '@/utils/duty/duties';

import { useMyDrafts } from '../reports/useDrafts';
import { useNow } from '../time/useNow';
import { useUpcomingShifts } from './useMyShifts';

/** Follows the clock, so that an action appears by itself when its window opens. */
export function useDuties(): { duties: Duty[]; mostPressing: Duty | undefined } {
  const { clockInWindowMin } = useDepartment();
  const now = useNow();
  const assignments = useUpcomingShifts().data?.assignments ?? [];
  const submittedSpotIds = useMyDrafts()
    .filter((draft) => draft.submitted)
    .map((draft) => draft.spot.id);

  const duties = toDuties(assignments, { now, clockInWindowMin, submittedSpotIds });
  return { duties, mostPressing: findMostPressing(duties, now) };
}
