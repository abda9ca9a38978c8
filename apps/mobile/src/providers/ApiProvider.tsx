import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { ApiContext } from '@/context/ApiContext';
import { useServices } from '@/context/ServicesContext';
import { createApi } from '@/data/client';
import { Unreachable } from '@/data/errors';
import { createQueryClient } from '@/data/queryClient';
import { useEndSession } from '@/hooks/session/useEndSession';
import { useRecordError } from '@/hooks/useRecordError';
import { useWholeStore } from '@/store';
import { connectionLost, serverAnswered } from '@/store/slices/connection';

type Props = { children: ReactNode };

/** The client and query cache of one session in one department. Give it a new `key` for another. */
export function ApiProvider({ children }: Props): ReactNode {
  const { serverUrl, crashReporter } = useServices();
  const store = useWholeStore();
  const endSession = useEndSession();
  const recordError = useRecordError();
  const [queryClient] = useState(() => createQueryClient(recordError));

  const [api] = useState(() => {
    const { token, departmentId } = store.getState().session;
    const isCurrentSession = () => token !== null && token === store.getState().session.token;

    return createApi({
      serverUrl,
      crashReporter,
      token,
      departmentId,
      onAnswer(serverTimeMs) {
        store.dispatch(serverAnswered({ clockOffsetMs: serverTimeMs - Date.now() }));
      },
      onFailure(error) {
        if (error instanceof Unreachable) store.dispatch(connectionLost());
        else if (error.status === 401 && isCurrentSession()) void endSession();
      },
    });
  });

  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}
