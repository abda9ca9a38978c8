import { Box, Group, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';

type Props = { title: string; description?: ReactNode; actions?: ReactNode };

export function PageHeader({ title, description, actions }: Props): ReactNode {
  useDocumentTitle(`${title} · Rigseat`);
  return (
    <Group justify="space-between">
      <Box flex="1 1 18rem" miw={0}>
        <Title>{title}</Title>
        {description && (
          <Text c="quiet" maw="46rem" mt={4}>
            {description}
          </Text>
        )}
      </Box>
      {actions && (
        <Group className="screen-only" gap="sm">
          {actions}
        </Group>
      )}
    </Group>
  );
}
