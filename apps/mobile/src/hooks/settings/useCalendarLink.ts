import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/context/ApiContext';
import { queryKeys } from '@/data/queryKeys';
import {
  createCalendarLink,
  fetchCalendarLink,
  revokeCalendarLink,
} from '@/data/services/calendar';
import type { CalendarLink } from '@rigseat/domain';

import { useWrite, type Write } from '../useWrite';

export function useCalendarLink(): UseQueryResult<CalendarLink> {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.calendarLink, queryFn: () => fetchCalendarLink(api) });
}

export function useCreateCalendarLink(): Write<void, void> {
  return useWrite({ send: createCalendarLink, refreshes: queryKeys.calendarLink });
}

export function useRevokeCalendarLink(): Write<void, void> {
  return useWrite({
    send: revokeCalendarLink,
    refreshes: queryKeys.calendarLink,
    success: 'The link is revoked',
  });
}
