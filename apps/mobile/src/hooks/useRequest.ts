import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useApi } from '@/context/ApiContext';
import type { Api } from '@/data/client';

export type Request<Input, Answer> = {
  /** Does nothing while an earlier call is under way. A failure lands in `error`. */
  run: (input: Input, onDone?: (answer: Answer) => void) => void;
  isBusy: boolean;
  error: Error | null;
  reset: () => void;
};

/** One call behind a button. For a call that changes what screens show, see `useWrite`. */
export function useRequest<Input = void, Answer = unknown>(
  send: (api: Api, input: Input) => Promise<Answer>,
): Request<Input, Answer> {
  const api = useApi();
  const { mutateAsync, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) => send(api, input),
  });
  // A second tap can land before the button has been drawn as busy.
  const isRunning = useRef(false);

  function run(input: Input, onDone?: (answer: Answer) => void): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutateAsync(input)
      .finally(() => (isRunning.current = false))
      .then(onDone, () => undefined);
  }

  return { run, isBusy: isPending, error, reset };
}
