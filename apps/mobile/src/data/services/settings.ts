import type { MyCertifications, Prefs } from '@rigseat/domain';

import type { Api } from '../client';

export async function fetchPrefs(api: Api): Promise<Prefs> {
  return (await api.get<Prefs>('/me/prefs')).data;
}

export async function savePrefs(api: Api, prefs: Prefs): Promise<Prefs> {
  return (await api.put<Prefs>('/me/prefs', prefs)).data;
}

export async function fetchCertifications(api: Api): Promise<MyCertifications> {
  return (await api.get<MyCertifications>('/me/certifications')).data;
}
