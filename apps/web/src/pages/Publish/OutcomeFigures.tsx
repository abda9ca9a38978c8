import { Box, SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { formatNumber } from '@/utils/formatNumber';
import { countOf } from '@rigseat/domain';
import type { PublishOutcome } from '@rigseat/domain/admin';

export function OutcomeFigures({ outcome }: { outcome: PublishOutcome }): ReactNode {
  const { shifts, filledSpots, gaps, alreadyThere, cancelled, keptOff } = outcome;
  const figures = [
    { label: 'New shifts', value: shifts },
    { label: 'Spots filled by crews', value: filledSpots },
    { label: 'Required spots open', value: gaps, isTrouble: true },
    {
      label: 'Members kept off',
      value: new Set(keptOff.map(({ memberId }) => memberId)).size,
      isTrouble: true,
    },
  ];

  return (
    <>
      <SimpleGrid cols={{ base: 2, sm: 4 }} spacing="sm">
        {figures.map(({ label, value, isTrouble }) => (
          <Box bdrs="md" bg="var(--raised)" key={label} p="sm">
            <Text c={isTrouble && value > 0 ? 'warning' : undefined} fw={700} fz={24}>
              {formatNumber(value)}
            </Text>
            <Text c="quiet" size="sm">
              {label}
            </Text>
          </Box>
        ))}
      </SimpleGrid>
      {alreadyThere > 0 && (
        <Text c="quiet">
          Left out: {countOf(alreadyThere, 'shift')} that the schedule already has.
        </Text>
      )}
      {cancelled > 0 && (
        <Text c="quiet">Left out: {countOf(cancelled, 'shift')} that an admin cancelled.</Text>
      )}
    </>
  );
}
