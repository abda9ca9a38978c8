import type { AssignBody, MonthSchedule, Shift, ShiftDetail } from '@rigseat/domain';

import type { Api } from '../client';

export async function fetchMonth(
  api: Api,
  month: string,
  station: string | null,
): Promise<MonthSchedule> {
  return (await api.get<MonthSchedule>(`/months/${month}`, { params: { station } })).data;
}

export async function fetchShift(api: Api, shiftId: string): Promise<ShiftDetail> {
  return (await api.get<ShiftDetail>(`/shifts/${shiftId}`)).data;
}

export async function assignSpot(
  api: Api,
  { spotId, ...body }: AssignBody & { spotId: string },
): Promise<Shift> {
  return (await api.post<Shift>(`/spots/${spotId}/assign`, body)).data;
}
