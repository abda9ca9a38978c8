import { queryKeys } from '@/data/queryKeys';
import { createTrackerKey, fetchTrackerKeys, revokeTrackerKey } from '@/data/services/trackerKeys';
import type { NewTrackerKey, TrackerKey } from '@rigseat/domain/admin';

import { type Read, useRead } from '../useRead';
import { useWrite, type Write } from '../useWrite';

export function useTrackerKeys(): Read<TrackerKey[]> {
  return useRead({ queryKey: queryKeys.trackerKeys, read: fetchTrackerKeys });
}

export function useCreateTrackerKey(): Write<{ name: string }, NewTrackerKey> {
  return useWrite({ send: createTrackerKey });
}

export function useRevokeTrackerKey(): Write<string> {
  return useWrite({ send: revokeTrackerKey, success: 'Key revoked' });
}
