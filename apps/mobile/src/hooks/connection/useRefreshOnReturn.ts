import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useWholeStore } from '@/store';
import { connectionLost } from '@/store/slices/connection';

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

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') void queryClient.invalidateQueries();
    });
    return () => listener.remove();
  }, [queryClient]);

  useEffect(() => {
    if (!isOffline) return;
    const timer = setInterval(() => void queryClient.invalidateQueries(), RETRY_MS);
    return () => clearInterval(timer);
  }, [isOffline, queryClient]);
}
