import { Button, Skeleton, Stack } from '@mantine/core';
import { CloudOff } from 'lucide-react';
import type { ReactNode } from 'react';

import { EmptyState, InlineRefusal } from '@/components/molecules';

type Props<Data> = {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  /** Shown in place of an empty list, or of whatever `isEmpty` calls empty. */
  empty?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  children: (data: Data) => ReactNode;
};

function isEmptyList(data: unknown): boolean {
  return Array.isArray(data) && data.length === 0;
}

export function QueryView<Data>({
  query,
  empty,
  isEmpty = isEmptyList,
  children,
}: Props<Data>): ReactNode {
  const { data, error, refetch } = query;

  if (data !== undefined) {
    return (
      <>
        <InlineRefusal error={error} />
        {empty && isEmpty(data) ? empty : children(data)}
      </>
    );
  }

  if (error) {
    return (
      <div role="alert">
        <EmptyState
          actions={<Button onClick={() => refetch()}>Try again</Button>}
          description={error.message}
          icon={CloudOff}
          title="This didn't load"
          tone="danger"
        />
      </div>
    );
  }

  return (
    <Stack aria-label="Loading" gap="sm" role="progressbar">
      <Skeleton height={72} />
      <Skeleton height={72} />
      <Skeleton height={72} />
    </Stack>
  );
}
