import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/context/ApiContext';
import type { Api } from '@/data/client';
import { announceSuccess } from '@/utils/announceSuccess';

export type Write<Input, Answer = unknown> = UseMutationResult<Answer, Error, Input>;

type Options<Input, Answer> = {
  send: (api: Api, input: Input) => Promise<Answer>;
  success?: string | ((answer: Answer, input: Input) => string);
  /** False for a call that changes nothing that a page shows, such as a preview. */
  refreshes?: boolean;
};

/** A call behind a button. It stays pending until the page shows what it changed. */
export function useWrite<Input = void, Answer = unknown>({
  send,
  success,
  refreshes = true,
}: Options<Input, Answer>): Write<Input, Answer> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => send(api, input),
    async onSuccess(answer, input) {
      if (refreshes) await queryClient.invalidateQueries();
      if (success) announceSuccess(typeof success === 'string' ? success : success(answer, input));
    },
    onError() {
      // A refusal often means that the page is behind, and a lost answer may hide a success.
      if (refreshes) void queryClient.invalidateQueries();
    },
  });
}
