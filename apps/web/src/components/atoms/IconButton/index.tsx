import { ActionIcon } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

import type { Tone } from '@/assets/theme';

type Props = ComponentProps<'button'> & { icon: LucideIcon; label: string; tone?: Tone };

export function IconButton({ icon: Icon, label, tone = 'quiet', ...button }: Props): ReactNode {
  return (
    <ActionIcon
      {...button}
      aria-label={label}
      color={tone}
      radius="lg"
      size={44}
      title={label}
      variant="subtle"
    >
      <Icon />
    </ActionIcon>
  );
}
