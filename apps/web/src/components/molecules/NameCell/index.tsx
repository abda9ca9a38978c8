import { Box, Group, Text } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { IconAvatar, Initials } from '@/components/atoms';

type Props = { name: string; icon?: LucideIcon; detail?: string; children?: ReactNode };

/** What a table's row is about. Without an icon it is a person, and shows their initials. */
export function NameCell({ name, icon, detail, children }: Props): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap">
      {icon ? <IconAvatar icon={icon} size={36} /> : <Initials name={name} />}
      <Box miw={{ md: '13rem' }} style={{ overflowWrap: 'anywhere' }}>
        <Text fw={600}>{name}</Text>
        {detail && (
          <Text c="quiet" size="sm">
            {detail}
          </Text>
        )}
        {children}
      </Box>
    </Group>
  );
}
