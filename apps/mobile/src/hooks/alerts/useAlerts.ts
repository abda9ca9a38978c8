import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useApi } from '@/context/ApiContext';
import { byCursor } from '@/data/paging';
import { queryKeys } from '@/data/queryKeys';
import { fetchAlerts, markAllRead, markRead } from '@/data/services/alerts';
import { answerCant } from '@/data/services/helpRequests';
import type { AlertPage } from '@rigseat/domain';

import { useWrite, type Write } from '../useWrite';

export function useAlerts(): UseInfiniteQueryResult<InfiniteData<AlertPage>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.alerts,
    queryFn: ({ pageParam }) => fetchAlerts(api, pageParam),
    ...byCursor,
  });
}

export function useUnreadAlertCount(): number {
  return useAlerts().data?.pages[0]?.unreadCount ?? 0;
}

/** `run` takes the alert's id. */
export function useMarkRead(): Write<string, void> {
  return useWrite({ send: markRead, refreshes: queryKeys.alerts });
}

export function useMarkAllRead(): Write<void, void> {
  return useWrite({ send: markAllRead, refreshes: queryKeys.alerts });
}

/** `run` takes the id of the spot that help was asked for. */
export function useAnswerCant(): Write<string, void> {
  return useWrite({ send: answerCant, success: 'The officers can see your answer' });
}
