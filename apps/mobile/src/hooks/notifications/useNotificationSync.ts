import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/context/ApiContext';
import { useServices } from '@/context/ServicesContext';
import { queryKeys } from '@/data/queryKeys';
import { fetchSync } from '@/data/services/sync';
import { useStoreSelector } from '@/store';
import { applySync } from '@/utils/notifications/notifier';

import { useRecordError } from '../useRecordError';

/** Shows missed alerts and schedules reminders. As a query, it also runs on foreground and reconnect. */
export function useNotificationSync(): void {
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();
  const recordError = useRecordError();
  const isSignedIn = useStoreSelector((state) => state.session.token !== null);

  const { data: sync, dataUpdatedAt } = useQuery({
    queryKey: queryKeys.sync,
    queryFn: () => fetchSync(api),
    enabled: isSignedIn,
  });

  // An unchanged answer is applied too, since a background fetch may have come in between.
  useEffect(() => {
    if (sync) applySync(services, sync).catch(recordError);
  }, [dataUpdatedAt, recordError, services, sync]);

  // Any write can move a reminder: a sign-up, a trade, a new lead time.
  useEffect(() => {
    return queryClient.getMutationCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') {
        void queryClient.invalidateQueries({ queryKey: queryKeys.sync });
      }
    });
  }, [queryClient]);
}
