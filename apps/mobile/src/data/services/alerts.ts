import type { AlertPage } from '@rigseat/domain';

import type { Api } from '../client';

export async function fetchAlerts(api: Api, cursor: string | null): Promise<AlertPage> {
  return (await api.get<AlertPage>('/alerts', { params: { cursor } })).data;
}

export async function markRead(api: Api, alertId: string): Promise<void> {
  await api.post(`/alerts/${alertId}/read`);
}

export async function markAllRead(api: Api): Promise<void> {
  await api.post('/alerts/read-all');
}
