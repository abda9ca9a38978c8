import type { UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/data/queryKeys';
import { fetchShift } from '@/data/services/shifts';
import { fetchGaps } from '@/data/services/staffing';
import { isFilled, spotsOf } from '@/utils/spots/shiftSpots';
import { overlaps, remainderOf, type SpotSummary } from '@rigseat/domain';

import { useServerClock } from '../time/useServerClock';
import { useLookup } from '../useLookup';

/** What is open while a spot lasts: any spot of its own shift, then the required ones of other shifts. */
export function useMoveTargets(from: SpotSummary): UseQueryResult<SpotSummary[]> {
  const readClock = useServerClock();

  return useLookup(queryKeys.moveTargets(from.id), async (api) => {
    const [shift, { gaps }] = await Promise.all([fetchShift(api, from.shiftId), fetchGaps(api)]);
    const here = spotsOf(shift).filter((spot) => !isFilled(spot));
    const elsewhere = gaps.filter(({ spot, flagged }) => !flagged && spot.shiftId !== shift.id);
    const hoursLeft = remainderOf(from, readClock());
    return [...here, ...elsewhere.map(({ spot }) => spot)].filter((spot) =>
      overlaps(spot, hoursLeft),
    );
  });
}
