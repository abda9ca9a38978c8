import { Box, Group, Text, useMantineColorScheme } from '@mantine/core';
import { LogOut, Moon, Sun } from 'lucide-react';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/atoms';
import { InlineRefusal } from '@/components/molecules';
import { useSession } from '@/context/SessionContext';
import { useSignOut } from '@/hooks/account/useSignOut';

import classes from './styles.module.css';

export function AccountMenu(): ReactNode {
  const { membership } = useSession();
  const { colorScheme, toggleColorScheme } = useMantineColorScheme();
  const signOut = useSignOut();
  const isDark = colorScheme === 'dark';

  return (
    <>
      <InlineRefusal error={signOut.error} />
      <Group className={classes.account} gap={0} wrap="nowrap">
        <Box flex={1} miw={0}>
          <Text fw={600} size="sm" truncate>
            {membership.displayName}
          </Text>
          <Text c="quiet" size="xs" tt="capitalize">
            {membership.role}
          </Text>
        </Box>
        <IconButton
          icon={isDark ? Sun : Moon}
          label={isDark ? 'Use the light look' : 'Use the dark look'}
          onClick={toggleColorScheme}
        />
        <IconButton
          disabled={signOut.isPending}
          icon={LogOut}
          label="Sign out"
          onClick={() => signOut.mutate()}
        />
      </Group>
    </>
  );
}
