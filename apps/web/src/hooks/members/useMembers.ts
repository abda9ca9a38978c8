import { queryKeys } from '@/data/queryKeys';
import { fetchMembers } from '@/data/services/members';
import type { Member } from '@rigseat/domain/admin';

import { type Read, useRead } from '../useRead';

/** The whole roster, by name. */
export function useMembers(): Read<Member[]> {
  return useRead({ queryKey: queryKeys.members, read: fetchMembers });
}
