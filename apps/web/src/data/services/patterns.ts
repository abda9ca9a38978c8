import type {
  CrewChoice,
  CrewChoices,
  Pattern,
  PatternBody,
  PatternList,
} from '@rigseat/domain/admin';

import type { Api } from '../client';

export async function fetchPatterns(api: Api): Promise<Pattern[]> {
  return (await api.get<PatternList>('/patterns')).data.patterns;
}

export async function fetchCrewChoices(api: Api): Promise<CrewChoice[]> {
  return (await api.get<CrewChoices>('/crew-choices')).data.members;
}

export async function addPattern(api: Api, body: PatternBody): Promise<Pattern> {
  return (await api.post<Pattern>('/patterns', body)).data;
}

export async function changePattern(api: Api, id: string, body: PatternBody): Promise<Pattern> {
  return (await api.put<Pattern>(`/patterns/${id}`, body)).data;
}

export async function removePattern(api: Api, id: string): Promise<void> {
  await api.delete(`/patterns/${id}`);
}
