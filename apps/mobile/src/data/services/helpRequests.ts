import type { HelpBody, HelpPreview, HelpRequest } from '@rigseat/domain';

import type { Api } from '../client';
import type { ForSpot } from './staffing';

export async function fetchHelpPreview(api: Api, spotId: string): Promise<HelpPreview> {
  return (await api.get<HelpPreview>(`/spots/${spotId}/help`)).data;
}

export async function requestHelp(
  api: Api,
  { spotId, ...body }: ForSpot<HelpBody>,
): Promise<HelpRequest> {
  return (await api.post<HelpRequest>(`/spots/${spotId}/help`, body)).data;
}
