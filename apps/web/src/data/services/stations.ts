import type { Station, StationList } from '@rigseat/domain';
import type { StationBody } from '@rigseat/domain/admin';

import type { Api } from '../client';

export async function fetchStations(api: Api): Promise<Station[]> {
  return (await api.get<StationList>('/stations')).data.stations;
}

export async function addStation(api: Api, body: StationBody): Promise<Station> {
  return (await api.post<Station>('/stations', body)).data;
}

export async function renameStation(api: Api, id: string, body: StationBody): Promise<Station> {
  return (await api.patch<Station>(`/stations/${id}`, body)).data;
}

export async function removeStation(api: Api, id: string): Promise<void> {
  await api.delete(`/stations/${id}`);
}
