import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useMemo } from 'react';

import { useApi } from '@/context/ApiContext';
import { DepartmentContext } from '@/context/DepartmentContext';
import { queryKeys } from '@/data/queryKeys';
import { fetchDepartment } from '@/data/services/department';
import { useRefreshOnReturn } from '@/hooks/connection/useRefreshOnReturn';
import { useAccountRefresh } from '@/hooks/session/useAccountRefresh';
import { EnteringDepartmentScreen } from '@/screens/Departments/EnteringDepartment';
import { isOfficer, type Membership } from '@rigseat/domain';

type Props = { accountId: string; membership: Membership; children: ReactNode };

/** No screen can show a time without the department's zone, so they all wait here for it. */
export function DepartmentProvider({ accountId, membership, children }: Props): ReactNode {
  const api = useApi();
  const query = useQuery({ queryKey: queryKeys.department, queryFn: () => fetchDepartment(api) });
  useAccountRefresh();
  useRefreshOnReturn();

  const department = query.data;
  const entered = useMemo(() => {
    const member = { ...membership, accountId, isOfficer: isOfficer(membership.role) };
    return department && { department, member };
  }, [accountId, department, membership]);

  if (!entered) return <EnteringDepartmentScreen name={membership.departmentName} query={query} />;
  return <DepartmentContext value={entered}>{children}</DepartmentContext>;
}
