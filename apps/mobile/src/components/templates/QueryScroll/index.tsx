import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/molecules';
import type { ScreenQuery } from '@/data/queryClient';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { ScrollBody } from '../ScrollBody';

type Props<Data> = {
  query: ScreenQuery<Data>;
  skeletonHeights?: number[];
  children: (data: Data) => ReactNode;
};

/** A few cards drawn from one query, with its skeleton, its error and pull to refresh. */
export function QueryScroll<Data>({ query, skeletonHeights, children }: Props<Data>): ReactNode {
  const refreshControl = usePullToRefresh(query.refetch);

  return (
    <ScrollBody refreshControl={refreshControl}>
      {query.data === undefined ? (
        <QueryFallback query={query} skeletonHeights={skeletonHeights} />
      ) : (
        children(query.data)
      )}
    </ScrollBody>
  );
}
