import type { ReactNode } from 'react';
import { Navigate } from 'react-router';

import { useSession } from '@/context/SessionContext';

export function Home(): ReactNode {
  const { department } = useSession();
  return <Navigate replace to={department.enabled ? '/schedule' : '/checklist'} />;
}
