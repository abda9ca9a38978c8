import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useApi } from '@/context/ApiContext';
import { queryKeys } from '@/data/queryKeys';
import { sendWaitingReports } from '@/data/reportOutbox';
import { useWholeStore } from '@/store';
import { announceSuccess } from '@/utils/announceSuccess';

import { useIsOffline } from '../connection/useIsOffline';
import { useMyDrafts } from './useDrafts';

const RETRY_MS = 30_000;

/** Sends each submitted report until the server takes or refuses it. The server files a repeat once. */
export function useReportOutbox(): void {
  const api = useApi();
  const store = useWholeStore();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const waitingCount = useMyDrafts().filter((draft) => draft.submitted).length;

  async function onFiled(): Promise<void> {
    await queryClient.invalidateQueries({ queryKey: queryKeys.schedule });
    announceSuccess('Your report is filed');
  }

  const sendWaiting = useEffectEvent(() => {
    const { account } = store.getState().session;
    if (account) void sendWaitingReports({ api, store, account, onFiled });
  });

  useEffect(() => {
    if (isOffline || waitingCount === 0) return;
    sendWaiting();
    const timer = setInterval(() => sendWaiting(), RETRY_MS);
    return () => clearInterval(timer);
  }, [isOffline, waitingCount]);
}
