import { type Query, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { isVerdict } from '@/data/errors';
import { useWholeStore } from '@/store';
import { retryStarted, signalLost } from '@/store/slices/connection';
import { onForeground } from '@/utils/onForeground';

import { useIsOffline } from './useIsOffline';

const RETRY_MS = 15_000;

/** Reads everything again when the network or the member comes back, and keeps trying while offline. */
export function useRefreshOnReturn(): void {
  const { connectivity } = useServices();
  const store = useWholeStore();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();

  const readAgain = useCallback(
    (predicate?: (query: Query) => boolean) => {
      store.dispatch(retryStarted());
      void queryClient.invalidateQueries({ predicate });
    },
    [queryClient, store],
  );

  useEffect(() => {
    return connectivity.subscribe((isConnected) => {
      if (!isConnected) store.dispatch(signalLost());
      else if (!store.getState().connection.isOnline) readAgain();
    });
  }, [connectivity, readAgain, store]);

  useEffect(() => onForeground(readAgain), [readAgain]);

  useEffect(() => {
    const isWaiting = ({ state }: Query) =>
      isOffline || (state.error !== null && !isVerdict(state.error));
    const timer = setInterval(() => readAgain(isWaiting), RETRY_MS);
    return () => clearInterval(timer);
  }, [isOffline, readAgain]);
}
