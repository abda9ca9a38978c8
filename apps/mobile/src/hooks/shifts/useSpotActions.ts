import { useCurrentMember, useDepartment } from '@/context/DepartmentContext';
import type { ShiftSpot } from '@/utils/spots/shiftSpots';
import { listSpotActions, type SpotAction } from '@/utils/spots/spotActions';

import { useNow } from '../time/useNow';

export function useSpotActions(spot: ShiftSpot): SpotAction[] {
  const member = useCurrentMember();
  const department = useDepartment();
  const now = useNow();
  return listSpotActions(spot, { member, department, now });
}
