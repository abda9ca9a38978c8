import type { TimeAwayBody, TimeAwayList } from '@rigseat/domain';

import type { Api } from '../client';

export async function fetchTimeAway(api: Api): Promise<TimeAwayList> {
  return (await api.get<TimeAwayList>('/me/time-away')).data;
}

export async function addTimeAway(api: Api, body: TimeAwayBody): Promise<void> {
  await api.post('/me/time-away', body);
}

export async function removeTimeAway(api: Api, id: string): Promise<void> {
  await api.delete(`/me/time-away/${id}`);
}
