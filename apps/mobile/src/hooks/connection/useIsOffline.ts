import { useStoreSelector } from '@/store';

export function useIsOffline(): boolean {
  return useStoreSelector((state) => !state.connection.isOnline);
}
