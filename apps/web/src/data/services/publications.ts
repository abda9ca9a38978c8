import type {
  LatestPublication,
  Publication,
  PublishBody,
  PublishOutcome,
} from '@rigseat/domain/admin';

import type { Api } from '../client';

export async function previewPublication(api: Api, body: PublishBody): Promise<PublishOutcome> {
  return (await api.post<PublishOutcome>('/publications/preview', body)).data;
}

export async function startPublication(api: Api, body: PublishBody): Promise<Publication> {
  return (await api.post<Publication>('/publications', body)).data;
}

export async function fetchPublication(api: Api, id: string): Promise<Publication> {
  return (await api.get<Publication>(`/publications/${encodeURIComponent(id)}`)).data;
}

export async function fetchLatestPublication(api: Api): Promise<Publication | null> {
  return (await api.get<LatestPublication>('/publications/latest')).data.publication;
}
