import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryKeys } from '@/data/queryKeys';
import {
  fetchLatestPublication,
  fetchPublication,
  previewPublication,
  startPublication,
} from '@/data/services/publications';
import type { Publication, PublishBody, PublishOutcome } from '@rigseat/domain/admin';

import { type Read, useRead } from '../useRead';
import { useWrite, type Write } from '../useWrite';

const PROGRESS_INTERVAL = 400;

export function usePreview(): Write<PublishBody, PublishOutcome> {
  return useWrite({ send: previewPublication, refreshes: false });
}

export function usePublish(): Write<PublishBody, Publication> {
  return useWrite({ send: startPublication });
}

export function useLatestPublication(): Read<Publication | null> {
  return useRead({
    queryKey: queryKeys.latestPublication,
    read: fetchLatestPublication,
    staleTime: 0,
  });
}

/** Follows a publication until it is done. */
export function usePublication(id: string): Read<Publication> {
  const queryClient = useQueryClient();
  const publication = useRead({
    queryKey: queryKeys.publication(id),
    read: (api) => fetchPublication(api, id),
    refetchInterval: ({ state }) => state.data?.outcome === null && PROGRESS_INTERVAL,
  });

  const isDone = Boolean(publication.data?.outcome);
  useEffect(() => {
    if (isDone) void queryClient.invalidateQueries();
  }, [isDone, queryClient]);

  return publication;
}
