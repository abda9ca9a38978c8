import { queryKeys } from '@/data/queryKeys';
import { fetchMe } from '@/data/services/account';
import type { Me } from '@rigseat/domain';

import { type Read, useRead } from '../useRead';

/** Null when nobody is signed in. */
export function useMe(): Read<Me | null> {
  return useRead({ queryKey: queryKeys.me, read: fetchMe });
}
