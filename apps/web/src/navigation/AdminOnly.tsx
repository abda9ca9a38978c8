import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { Outlet } from 'react-router';

import { EmptyState } from '@/components/molecules';
import { Page } from '@/components/templates';
import { useSession } from '@/context/SessionContext';

export function AdminOnly(): ReactNode {
  const { isAdmin } = useSession();
  if (isAdmin) return <Outlet />;

  return (
    <Page narrow title="For admins">
      <EmptyState
        description="As an officer you can read the schedule and the reports. Ask an admin to change the set-up."
        icon={Lock}
        title="Only an admin can open this page"
      />
    </Page>
  );
}
