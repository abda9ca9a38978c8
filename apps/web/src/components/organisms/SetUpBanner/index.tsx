import { Group, Text } from '@mantine/core';
import { ArrowRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useMatch } from 'react-router';

import { LinkButton, Pill } from '@/components/atoms';
import { useSession } from '@/context/SessionContext';

import classes from './styles.module.css';

/** Leads back to the checklist from every page, until the department is enabled. */
export function SetUpBanner(): ReactNode {
  const { department } = useSession();
  const isOnChecklist = useMatch('/checklist');
  if (department.enabled || isOnChecklist) return null;

  return (
    <Group className={`${classes.banner} screen-only`} gap="sm" justify="space-between">
      <Pill tone="warning">Setting up</Pill>
      <Text c="quiet" flex={1} size="sm" visibleFrom="sm">
        Only admins can sign in until you enable the department.
      </Text>
      <LinkButton px="sm" rightSection={<ArrowRight size={16} />} to="/checklist" variant="subtle">
        Open the checklist
      </LinkButton>
    </Group>
  );
}
