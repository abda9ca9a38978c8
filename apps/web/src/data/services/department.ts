import type { Department } from '@rigseat/domain';
import type { Checklist, DepartmentChanges } from '@rigseat/domain/admin';

import type { Api } from '../client';

export async function fetchDepartment(api: Api): Promise<Department> {
  return (await api.get<Department>('/department')).data;
}

export async function changeDepartment(api: Api, changes: DepartmentChanges): Promise<Department> {
  return (await api.patch<Department>('/department', changes)).data;
}

export async function fetchChecklist(api: Api): Promise<Checklist> {
  return (await api.get<Checklist>('/department/checklist')).data;
}
