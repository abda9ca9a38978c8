import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/context/ApiContext';
import { queryKeys } from '@/data/queryKeys';
import { addTimeAway, fetchTimeAway, removeTimeAway } from '@/data/services/timeAway';
import type { TimeAwayBody, TimeAwayList } from '@rigseat/domain';

import { useWrite, type Write } from '../useWrite';

export function useTimeAway(): UseQueryResult<TimeAwayList> {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.timeAway, queryFn: () => fetchTimeAway(api) });
}

export function useAddTimeAway(): Write<TimeAwayBody, void> {
  return useWrite({ send: addTimeAway, refreshes: queryKeys.timeAway, success: 'Time away added' });
}

/** `run` takes the entry's id. */
export function useRemoveTimeAway(): Write<string, void> {
  return useWrite({
    send: removeTimeAway,
    refreshes: queryKeys.timeAway,
    success: 'Time away removed',
  });
}
