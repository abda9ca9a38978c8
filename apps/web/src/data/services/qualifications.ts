import type { Qualification } from '@rigseat/domain';
import type { QualificationBody } from '@rigseat/domain/admin';

import type { Api } from '../client';

const pathOf = (key: string) => `/qualifications/${encodeURIComponent(key)}`;

export async function addQualification(api: Api, body: QualificationBody): Promise<Qualification> {
  return (await api.post<Qualification>('/qualifications', body)).data;
}

export async function changeQualification(
  api: Api,
  key: string,
  body: QualificationBody,
): Promise<Qualification> {
  return (await api.patch<Qualification>(pathOf(key), body)).data;
}

export async function removeQualification(api: Api, key: string): Promise<void> {
  await api.delete(pathOf(key));
}
