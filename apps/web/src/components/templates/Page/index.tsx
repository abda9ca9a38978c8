import { Stack } from '@mantine/core';
import type { ComponentProps, ReactNode } from 'react';

import { PageHeader } from '@/components/molecules';

type Props = ComponentProps<typeof PageHeader> & {
  /** For forms and short lists, which read badly across a wide screen. */
  narrow?: boolean;
  children: ReactNode;
};

export function Page({ narrow, children, ...header }: Props): ReactNode {
  return (
    <Stack gap="lg" maw={narrow ? '54rem' : '100rem'} mx="auto">
      <PageHeader {...header} />
      {children}
    </Stack>
  );
}
