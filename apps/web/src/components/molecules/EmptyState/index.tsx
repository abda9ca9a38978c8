import { Card, Group, Stack, Text } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import type { Tone } from '@/assets/theme';
import { IconAvatar } from '@/components/atoms';

type Props = {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
};

export function EmptyState({ icon, tone, title, description, actions }: Props): ReactNode {
  return (
    <Card py={48}>
      <Stack align="center" gap={6} ta="center">
        <IconAvatar icon={icon} size={56} tone={tone} />
        <Text fw={600} mt="xs" size="lg">
          {title}
        </Text>
        {description && (
          <Text c="quiet" maw="28rem">
            {description}
          </Text>
        )}
        {actions && (
          <Group gap="sm" justify="center" mt="md">
            {actions}
          </Group>
        )}
      </Stack>
    </Card>
  );
}
