import { ThemeIcon } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import type { Tone } from '@/assets/theme';

type Props = { icon: LucideIcon; tone?: Tone; size?: number };

export function IconAvatar({ icon: Icon, tone = 'accent', size = 40 }: Props): ReactNode {
  return (
    <ThemeIcon color={tone} radius="50%" size={size} variant="light">
      <Icon size={size / 2} />
    </ThemeIcon>
  );
}
