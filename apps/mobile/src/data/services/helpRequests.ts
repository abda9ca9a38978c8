import type { HelpBody, HelpPreview, HelpRequest } from '@rigseat/domain';

import type { Api } from '../client';
import type { ForSpot } from './shifts';

export async function fetchHelpPreview(api: Api, spotId: string): Promise<HelpPreview> {
  return (await api.get<HelpPreview>(`/spots/${spotId}/help`)).data;
}

export async function requestHelp(
  api: Api,
  { spotId, ...body }: ForSpot<HelpBody>,
): Promise<HelpRequest> {
  return (await api.post<HelpRequest>(`/spots/${spotId}/help`, body)).data;
}

export async function answerCant(api: Api, spotId: string): Promise<void> {
  await api.post(`/spots/${spotId}/help/cant`);
}
