import { Progress, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';

type Props = { label: string };

export function Working({ label }: Props): ReactNode {
  return (
    <Stack gap={6} role="status">
      <Text fw={600} truncate>
        {label}…
      </Text>
      <Progress animated aria-hidden value={100} />
    </Stack>
  );
}
