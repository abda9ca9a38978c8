import type {
  AppliedPlan,
  ApplyPlanBody,
  CorrectionBody,
  CoverPlans,
  GapList,
  MarkedOut,
  MemberChoices,
  MoveBody,
  ReleaseBody,
  Shift,
} from '@rigseat/domain';

import type { Api } from '../client';
import type { ForSpot } from './shifts';

export async function fetchGaps(api: Api): Promise<GapList> {
  return (await api.get<GapList>('/gaps')).data;
}

export async function fetchMemberChoices(api: Api, spotId: string): Promise<MemberChoices> {
  return (await api.get<MemberChoices>(`/spots/${spotId}/members`)).data;
}

export async function fetchCoverPlans(api: Api, spotId: string): Promise<CoverPlans> {
  return (await api.get<CoverPlans>(`/spots/${spotId}/cover`)).data;
}

export async function applyPlan(
  api: Api,
  { spotId, ...body }: ForSpot<ApplyPlanBody>,
): Promise<AppliedPlan> {
  return (await api.post<AppliedPlan>(`/spots/${spotId}/cover`, body)).data;
}

export async function moveToSpot(api: Api, { spotId, ...body }: ForSpot<MoveBody>): Promise<Shift> {
  return (await api.post<Shift>(`/spots/${spotId}/move`, body)).data;
}

export async function releaseSpot(
  api: Api,
  { spotId, ...body }: ForSpot<ReleaseBody>,
): Promise<Shift> {
  return (await api.post<Shift>(`/spots/${spotId}/release`, body)).data;
}

export async function markOut(
  api: Api,
  { spotId, ...body }: ForSpot<ReleaseBody>,
): Promise<MarkedOut> {
  return (await api.post<MarkedOut>(`/spots/${spotId}/mark-out`, body)).data;
}

export async function correctTimes(
  api: Api,
  { spotId, ...body }: ForSpot<CorrectionBody>,
): Promise<Shift> {
  return (await api.put<Shift>(`/spots/${spotId}/times`, body)).data;
}
