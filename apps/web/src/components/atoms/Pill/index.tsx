import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';

import type { Tone } from '@/assets/theme';

type Props = { tone?: Tone; children: ReactNode };

export function Pill({ tone = 'quiet', children }: Props): ReactNode {
  return (
    <Badge
      color={tone}
      component="span"
      fw={600}
      fz="xs"
      h={24}
      lts={0}
      miw="max-content"
      tt="none"
      variant="light"
    >
      {children}
    </Badge>
  );
}
