import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useState } from 'react';

import { OpeningView } from '@/components/templates';
import { ApiContext } from '@/context/ApiContext';
import { SessionContext } from '@/context/SessionContext';
import { createApi } from '@/data/client';
import { queryKeys } from '@/data/queryKeys';
import { fetchDepartment } from '@/data/services/department';
import { switchDepartment } from '@/utils/chosenDepartment';
import type { Me, Membership } from '@rigseat/domain';

type Props = { me: Me; membership: Membership; children: ReactNode };

export function SessionProvider({ me, membership, children }: Props): ReactNode {
  const [departmentId] = useState(membership.departmentId);
  const api = useMemo(() => createApi(departmentId), [departmentId]);
  const query = useQuery({ queryKey: queryKeys.department, queryFn: () => fetchDepartment(api) });

  // Someone who loses their role here while the page is open goes on in their next department.
  useEffect(() => {
    if (membership.departmentId !== departmentId) switchDepartment(membership.departmentId);
  }, [membership.departmentId, departmentId]);

  if (!query.data) return <OpeningView query={query} />;

  const session = { me, membership, department: query.data, isAdmin: membership.role === 'admin' };
  return (
    <ApiContext value={api}>
      <SessionContext value={session}>{children}</SessionContext>
    </ApiContext>
  );
}
