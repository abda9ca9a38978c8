import { type QueryClient, type QueryKey, useQueryClient } from '@tanstack/react-query';

import type { Api } from '@/data/client';
import { queryKeys } from '@/data/queryKeys';
import { announceSuccess } from '@/utils/announceSuccess';

import { useIsOffline } from './connection/useIsOffline';
import { type Request, useRequest } from './useRequest';

type Options<Input, Answer> = {
  send: (api: Api, input: Input) => Promise<Answer>;
  /** The flash message. */
  success?: string | ((answer: Answer, input: Input) => string);
  /** What the write may have changed. The whole schedule, unless it says otherwise. */
  refreshes?: QueryKey;
  /** Puts the answer into the cache. Without it, the write stays busy until the refresh is in. */
  updateCache?: (queryClient: QueryClient, answer: Answer, input: Input) => void;
};

export type Write<Input, Answer> = Request<Input, Answer> & {
  /** Disable the button with this: a write is never queued for later. */
  isOffline: boolean;
};

/** A change to the department's data, after which the screens show it. */
export function useWrite<Input = void, Answer = unknown>({
  send,
  success,
  refreshes = queryKeys.schedule,
  updateCache,
}: Options<Input, Answer>): Write<Input, Answer> {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const refresh = () => queryClient.invalidateQueries({ queryKey: refreshes });

  const request = useRequest(async (api, input: Input) => {
    const answer = await send(api, input).catch((error: unknown) => {
      // A refusal often means that the screen is behind, and a lost answer may hide a success.
      void refresh();
      throw error;
    });

    updateCache?.(queryClient, answer, input);
    const refreshed = refresh();
    if (!updateCache) await refreshed;

    if (success) announceSuccess(typeof success === 'string' ? success : success(answer, input));
    return answer;
  });

  return { ...request, isOffline };
}
