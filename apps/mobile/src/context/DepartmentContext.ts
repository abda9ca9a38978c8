import { createContext, use } from 'react';

import type { Department, Membership } from '@rigseat/domain';

export type CurrentMember = Membership & { accountId: string; isOfficer: boolean };

type Entered = { department: Department; member: CurrentMember };

export const DepartmentContext = createContext<Entered | null>(null);

function useEntered(): Entered {
  const entered = use(DepartmentContext);
  if (!entered) throw new Error('No department has been entered');
  return entered;
}

export function useDepartment(): Department {
  return useEntered().department;
}

/** The signed-in account's place on this department's roster. */
export function useCurrentMember(): CurrentMember {
  return useEntered().member;
}
