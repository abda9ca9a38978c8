import { Button } from '@mantine/core';
import type { ReactNode } from 'react';

import { AccountLayout } from '@/components/templates';

export function CrashPage(): ReactNode {
  return (
    <AccountLayout
      description="You may be offline, or Rigseat may have been updated. What you had saved is safe."
      title="This page didn't open"
    >
      <Button onClick={() => window.location.reload()}>Try again</Button>
    </AccountLayout>
  );
}
