import { changeDepartment } from '@/data/services/department';
import type { Department } from '@rigseat/domain';
import type { DepartmentChanges } from '@rigseat/domain/admin';

import { useWrite, type Write } from '../useWrite';

export function useSaveSettings(): Write<DepartmentChanges, Department> {
  return useWrite({ send: changeDepartment, success: 'Settings saved' });
}

export function useSetEnabled(): Write<boolean, Department> {
  return useWrite({
    send: (api, enabled: boolean) => changeDepartment(api, { enabled }),
    success: ({ name, enabled }) => `${name} is ${enabled ? 'enabled' : 'disabled'}`,
  });
}
