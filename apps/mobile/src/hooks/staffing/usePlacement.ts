import type { UseQueryResult } from '@tanstack/react-query';

import type { Api } from '@/data/client';
import { queryKeys } from '@/data/queryKeys';
import { assignSpot } from '@/data/services/shifts';
import { fetchMemberChoices, moveToSpot } from '@/data/services/staffing';
import { cacheShift } from '@/data/shiftCache';
import type { MemberChoice, MemberChoices, Shift, SpotSummary } from '@rigseat/domain';

import { useLookup } from '../useLookup';
import { useWrite, type Write } from '../useWrite';

type Placement = { spot: SpotSummary; member: MemberChoice; reason: string };

function place(api: Api, { spot, member, reason }: Placement): Promise<Shift> {
  const body = { spotId: spot.id, memberId: member.id, reason, override: member.canOverride };
  return member.fromSpot
    ? moveToSpot(api, { ...body, fromSpotId: member.fromSpot.id })
    : assignSpot(api, { ...body, start: spot.start, end: spot.end });
}

export function useMemberChoices(spotId: string): UseQueryResult<MemberChoices> {
  return useLookup(queryKeys.memberChoices(spotId), (api) => fetchMemberChoices(api, spotId));
}

/** Assigns a member who is free, and moves one who is on duty in another spot. */
export function usePlaceMember(): Write<Placement, Shift> {
  return useWrite({
    send: place,
    updateCache: cacheShift,
    success: (_shift, { member }) =>
      `${member.displayName} ${member.fromSpot ? 'moved' : 'assigned'}`,
  });
}
