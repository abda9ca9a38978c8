import type { UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from '@/data/queryKeys';
import { fetchHelpPreview, requestHelp } from '@/data/services/helpRequests';
import type { ForSpot } from '@/data/services/shifts';
import { countOf, type HelpBody, type HelpPreview, type HelpRequest } from '@rigseat/domain';

import { useLookup } from '../useLookup';
import { useWrite, type Write } from '../useWrite';

export function useHelpPreview(spotId: string): UseQueryResult<HelpPreview> {
  return useLookup(queryKeys.helpPreview(spotId), (api) => fetchHelpPreview(api, spotId));
}

export function useRequestHelp(): Write<ForSpot<HelpBody>, HelpRequest> {
  return useWrite({
    send: requestHelp,
    success: ({ recipientIds }) => `Sent to ${countOf(recipientIds.length, 'member')}`,
  });
}
