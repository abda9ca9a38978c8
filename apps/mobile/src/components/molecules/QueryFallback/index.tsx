import type { ReactNode } from 'react';

import type { ScreenQuery } from '@/data/queryClient';

import { ErrorState } from '../ErrorState';
import { LoadingCards } from '../LoadingCards';

type Props = { query: ScreenQuery; skeletonHeights?: number[] };

/** What stands in for data that has not come: a skeleton, or the failure with "Try again". */
export function QueryFallback({ query, skeletonHeights }: Props): ReactNode {
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return <LoadingCards heights={skeletonHeights} />;
}
