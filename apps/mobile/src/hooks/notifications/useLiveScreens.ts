import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { queryKeys } from '@/data/queryKeys';
import { useStoreSelector } from '@/store';
import { jittered } from '@/utils/jittered';
import type { PushMessage } from '@rigseat/domain';

const EVERY_QUERY: QueryKey = [];

function outdatedBy(message: PushMessage, openDepartmentId: string | null): QueryKey[] {
  switch (message.kind) {
    case 'connected':
      return [EVERY_QUERY];
    case 'alert':
      return [queryKeys.alerts];
    case 'scheduleChanged':
      return message.departmentId === openDepartmentId
        ? [queryKeys.schedule, queryKeys.sync]
        : [queryKeys.sync];
    case 'signedOut':
      return [];
  }
}

/** Reads again whatever the server says has changed. */
export function useLiveScreens(): void {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const departmentId = useStoreSelector((state) => state.session.departmentId);

  useEffect(() => {
    const outdated = new Set<QueryKey>();
    const refresh = jittered(() => {
      for (const queryKey of outdated) void queryClient.invalidateQueries({ queryKey });
      outdated.clear();
    });

    const stopListening = pushGateway.onMessage((message) => {
      for (const queryKey of outdatedBy(message, departmentId)) outdated.add(queryKey);
      refresh.request();
    });

    return () => {
      stopListening();
      refresh.cancel();
    };
  }, [departmentId, pushGateway, queryClient]);
}
