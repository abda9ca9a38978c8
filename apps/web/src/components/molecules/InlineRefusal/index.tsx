import { Alert } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

type Props = { error: { message?: string } | null | undefined };

export function InlineRefusal({ error }: Props): ReactNode {
  if (!error) return null;
  return (
    <Alert color="danger" icon={<CircleAlert />} p="sm">
      {error.message}
    </Alert>
  );
}
