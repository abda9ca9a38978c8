import type { Sync } from '@rigseat/domain';

import type { Api } from '../client';

export async function fetchSync(api: Api): Promise<Sync> {
  return (await api.get<Sync>('/me/sync')).data;
}
