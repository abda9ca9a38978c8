import type { MonthSchedule, Shift } from '@rigseat/domain';
import type {
  CancelShiftQuery,
  CopyShiftBody,
  LaterShifts,
  NewShiftBody,
  ShiftCrews,
  ShiftEdit,
  ShiftScope,
} from '@rigseat/domain/admin';

import type { Api } from '../client';

export type CrewedShift = Shift & { crewName: string | undefined };

export async function fetchShifts(
  api: Api,
  month: string,
  station?: string,
): Promise<CrewedShift[]> {
  const [schedule, crews] = await Promise.all([
    api.get<MonthSchedule>(`/months/${month}`, { params: { station } }),
    api.get<ShiftCrews>(`/months/${month}/crews`),
  ]);
  const crewNames = new Map(crews.data.crews.map(({ shiftId, name }) => [shiftId, name]));
  return schedule.data.shifts.map((shift) => ({ ...shift, crewName: crewNames.get(shift.id) }));
}

export async function fetchLaterShifts(api: Api, id: string): Promise<LaterShifts> {
  return (await api.get<LaterShifts>(`/shifts/${id}/later`)).data;
}

export async function addShift(api: Api, body: NewShiftBody): Promise<Shift> {
  return (await api.post<Shift>('/shifts', body)).data;
}

export async function editShift(
  api: Api,
  id: string,
  scope: ShiftScope,
  edit: ShiftEdit,
): Promise<Shift> {
  return (await api.patch<Shift>(`/shifts/${id}`, edit, { params: { scope } })).data;
}

export async function copyShift(api: Api, id: string, body: CopyShiftBody): Promise<Shift> {
  return (await api.post<Shift>(`/shifts/${id}/copy`, body)).data;
}

export async function cancelShift(api: Api, id: string, params: CancelShiftQuery): Promise<void> {
  await api.delete(`/shifts/${id}`, { params });
}
