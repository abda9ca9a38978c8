import type { Department, StationList } from '@rigseat/domain';

import type { Api } from '../client';

export async function fetchDepartment(api: Api): Promise<Department> {
  return (await api.get<Department>('/department')).data;
}

export async function fetchStations(api: Api): Promise<StationList> {
  return (await api.get<StationList>('/stations')).data;
}
