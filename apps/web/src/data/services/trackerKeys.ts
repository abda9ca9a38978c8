import type { NewTrackerKey, TrackerKey, TrackerKeyList } from '@rigseat/domain/admin';

import type { Api } from '../client';

export async function fetchTrackerKeys(api: Api): Promise<TrackerKey[]> {
  return (await api.get<TrackerKeyList>('/tracker/keys')).data.keys;
}

export async function createTrackerKey(api: Api, body: { name: string }): Promise<NewTrackerKey> {
  return (await api.post<NewTrackerKey>('/tracker/keys', body)).data;
}

export async function revokeTrackerKey(api: Api, id: string): Promise<void> {
  await api.delete(`/tracker/keys/${id}`);
}
