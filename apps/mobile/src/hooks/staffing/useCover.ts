import type { UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/data/queryKeys';
import type { ForSpot } from '@/data/services/shifts';
import { applyPlan, fetchCoverPlans } from '@/data/services/staffing';
import { cacheShift } from '@/data/shiftCache';
import { type AppliedPlan, type ApplyPlanBody, countOf, type CoverPlans } from '@rigseat/domain';

import { useLookup } from '../useLookup';
import { useWrite, type Write } from '../useWrite';

/** One tap applies a plan, so the list does not follow the schedule: it could change under a thumb. */
export function useCoverPlans(spotId: string): UseQueryResult<CoverPlans> {
  return useLookup(queryKeys.coverPlans(spotId), (api) => fetchCoverPlans(api, spotId));
}

export function useApplyPlan(): Write<ForSpot<ApplyPlanBody>, AppliedPlan> {
  return useWrite({
    send: applyPlan,
    updateCache: (queryClient, { shift }) => cacheShift(queryClient, shift),
    success: (_applied, { moves }) => `${countOf(moves.length, 'member')} moved`,
  });
}
