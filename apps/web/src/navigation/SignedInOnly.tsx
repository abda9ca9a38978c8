import type { ReactNode } from 'react';
import { Navigate, Outlet, ScrollRestoration, useLocation } from 'react-router';

import { OpeningView, SignedInLayout } from '@/components/templates';
import { useMe } from '@/hooks/account/useMe';
import { UseThePhonePage } from '@/pages/Account/UseThePhonePage';
import { SessionProvider } from '@/providers/SessionProvider';
import { chosenMembership } from '@/utils/chosenDepartment';

export function SignedInOnly(): ReactNode {
  const { pathname, search } = useLocation();
  const me = useMe();
  if (me.data === undefined) return <OpeningView query={me} />;
  if (me.data === null)
    return <Navigate replace state={{ returnTo: pathname + search }} to="/sign-in" />;

  const membership = chosenMembership(me.data);
  if (!membership) return <UseThePhonePage email={me.data.email} />;

  return (
    <SessionProvider me={me.data} membership={membership}>
      <SignedInLayout>
        <Outlet />
      </SignedInLayout>
      <ScrollRestoration getKey={(location) => location.pathname} />
    </SessionProvider>
  );
}
