import type { CalendarLink } from '@rigseat/domain';

import type { Api } from '../client';

export async function fetchCalendarLink(api: Api): Promise<CalendarLink> {
  return (await api.get<CalendarLink>('/me/calendar')).data;
}

export async function createCalendarLink(api: Api): Promise<void> {
  await api.post('/me/calendar');
}

export async function revokeCalendarLink(api: Api): Promise<void> {
  await api.delete('/me/calendar');
}
