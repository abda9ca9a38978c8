import { queryKeys } from '@/data/queryKeys';
import { fetchChecklist } from '@/data/services/department';
import type { Checklist } from '@rigseat/domain/admin';

import { type Read, useRead } from '../useRead';

export function useChecklist(): Read<Checklist> {
  return useRead({ queryKey: queryKeys.checklist, read: fetchChecklist });
}
