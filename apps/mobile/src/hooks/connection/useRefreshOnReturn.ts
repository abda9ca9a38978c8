import { type Query, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { Unreachable } from '@/data/errors';
import { useWholeStore } from '@/store';
import { connectionLost } from '@/store/slices/connection';
import { onForeground } from '@/utils/onForeground';

import { useIsOffline } from './useIsOffline';

const RETRY_MS = 15_000;

/** Reads everything again when the network or the member comes back, and keeps trying while offline. */
export function useRefreshOnReturn(): void {
  const { connectivity } = useServices();
  const store = useWholeStore();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();

  useEffect(() => {
    return connectivity.subscribe((isConnected) => {
      if (!isConnected) store.dispatch(connectionLost());
      else if (!store.getState().connection.isOnline) void queryClient.invalidateQueries();
    });
  }, [connectivity, queryClient, store]);

  useEffect(() => onForeground(() => void queryClient.invalidateQueries()), [queryClient]);

  useEffect(() => {
    const predicate = ({ state }: Query) => isOffline || state.error instanceof Unreachable;
    const timer = setInterval(() => void queryClient.invalidateQueries({ predicate }), RETRY_MS);
    return () => clearInterval(timer);
  }, [isOffline, queryClient]);
}
