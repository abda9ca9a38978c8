import type { AssignBody, MonthSchedule, Shift, ShiftDetail } from '@rigseat/domain';

import type { Api } from '../client';

/** A call's body, with the id that goes into its address. */
export type ForSpot<Body> = Body & { spotId: string };

export type TaggedMonth = MonthSchedule & { etag?: string };

/** The system's cache may keep no answer, so the app itself asks whether the month that it holds has changed. */
export async function fetchMonth(
  api: Api,
  month: string,
  station: string | null,
  held: TaggedMonth | undefined,
): Promise<TaggedMonth> {
  const { status, data, headers } = await api.get<MonthSchedule>(`/months/${month}`, {
    params: { station },
    headers: { 'If-None-Match': held?.etag },
    validateStatus: (code) => code === 200 || code === 304,
  });
  return held && status === 304 ? held : { ...data, etag: headers.etag };
}

export async function fetchShift(api: Api, shiftId: string): Promise<ShiftDetail> {
  return (await api.get<ShiftDetail>(`/shifts/${shiftId}`)).data;
}

export async function assignSpot(
  api: Api,
  { spotId, ...body }: ForSpot<AssignBody>,
): Promise<Shift> {
  return (await api.post<Shift>(`/spots/${spotId}/assign`, body)).data;
}
