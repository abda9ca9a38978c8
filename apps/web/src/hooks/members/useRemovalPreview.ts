import { queryKeys } from '@/data/queryKeys';
import { previewRemoval } from '@/data/services/members';
import type { RemovalPreview } from '@rigseat/domain/admin';

import { type Read, useRead } from '../useRead';

export function useRemovalPreview(memberId: string): Read<RemovalPreview> {
  return useRead({
    queryKey: queryKeys.removal(memberId),
    read: (api) => previewRemoval(api, memberId),
    // Read anew for each question, and never refreshed: once removed, the member is not found.
    staleTime: 'static',
    gcTime: 0,
  });
}
