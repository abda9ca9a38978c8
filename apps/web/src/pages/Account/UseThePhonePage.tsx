import { Button } from '@mantine/core';
import type { ReactNode } from 'react';

import { InlineRefusal } from '@/components/molecules';
import { AccountLayout } from '@/components/templates';
import { useSignOut } from '@/hooks/account/useSignOut';

import { PhoneSteps } from './PhoneSteps';

type Props = { email: string };

export function UseThePhonePage({ email }: Props): ReactNode {
  const signOut = useSignOut();

  return (
    <AccountLayout
      description="Your account is ready. This website is where officers set up the department; your shifts are in the Rigseat app."
      title="Go on in the phone app"
    >
      <PhoneSteps email={email} />
      <InlineRefusal error={signOut.error} />
      <Button loading={signOut.isPending} onClick={() => signOut.mutate()} variant="default">
        Sign out
      </Button>
    </AccountLayout>
  );
}
