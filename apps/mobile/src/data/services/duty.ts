import type {
  AssignmentList,
  AssignmentPage,
  ClockIn,
  MonthHours,
  ReportBody,
  ShiftReport,
} from '@rigseat/domain';

import type { Api } from '../client';

export async function fetchUpcomingShifts(api: Api): Promise<AssignmentList> {
  return (await api.get<AssignmentList>('/me/shifts')).data;
}

export async function fetchPastShifts(api: Api, cursor: string | null): Promise<AssignmentPage> {
  return (await api.get<AssignmentPage>('/me/shifts/past', { params: { cursor } })).data;
}

export async function fetchMonthHours(api: Api): Promise<MonthHours> {
  return (await api.get<MonthHours>('/me/hours')).data;
}

export async function clockIn(api: Api, spotId: string): Promise<ClockIn> {
  return (await api.post<ClockIn>(`/spots/${spotId}/clock-in`)).data;
}

export async function fetchReport(api: Api, spotId: string): Promise<ShiftReport> {
  return (await api.get<ShiftReport>(`/spots/${spotId}/report`)).data;
}

/** Names its department, since the member may have switched to another while the report waited. */
export async function fileReport(
  api: Api,
  { departmentId, spotId, ...body }: ReportBody & { departmentId: string; spotId: string },
): Promise<void> {
  const headers = { 'X-Department-Id': departmentId };
  await api.post(`/spots/${spotId}/report`, body, { headers });
}
