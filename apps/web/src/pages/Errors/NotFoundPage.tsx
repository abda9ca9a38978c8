import { Signpost } from 'lucide-react';
import type { ReactNode } from 'react';

import { LinkButton } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { Page } from '@/components/templates';

export function NotFoundPage(): ReactNode {
  return (
    <Page narrow title="Page not found">
      <EmptyState
        actions={<LinkButton to="/">Go to the start</LinkButton>}
        description="The link may be old or mistyped."
        icon={Signpost}
        title="There is nothing at this address"
      />
    </Page>
  );
}
