import { Box, Card, Group, Stack, Text, Title } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { IconAvatar } from '@/components/atoms';

type Props = {
  title: string;
  description?: ReactNode;
  icon?: LucideIcon;
  actions?: ReactNode;
  children?: ReactNode;
};

export function SectionCard({ title, description, icon, actions, children }: Props): ReactNode {
  return (
    <Card component="section">
      <Stack>
        <Group gap="sm">
          {icon && <IconAvatar icon={icon} />}
          <Box flex="1 1 8rem" miw={0}>
            <Title order={2} size="h3">
              {title}
            </Title>
            {description && (
              <Text c="quiet" size="sm">
                {description}
              </Text>
            )}
          </Box>
          {actions}
        </Group>
        {children}
      </Stack>
    </Card>
  );
}
