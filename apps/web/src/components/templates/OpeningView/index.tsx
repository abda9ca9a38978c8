import { Button, Center } from '@mantine/core';
import type { ReactNode } from 'react';

import { BrandMark } from '@/components/atoms';

import { AccountLayout } from '../AccountLayout';

type Props = { query: { error: Error | null; refetch: () => unknown } };

/** Fills the window until a page knows enough to draw its frame. */
export function OpeningView({ query }: Props): ReactNode {
  if (query.error) {
    return (
      <AccountLayout description={query.error.message} title="Rigseat didn't load">
        <Button onClick={() => query.refetch()}>Try again</Button>
      </AccountLayout>
    );
  }

  return (
    <Center aria-label="Loading" h="100dvh" role="progressbar">
      <BrandMark size={64} />
    </Center>
  );
}
