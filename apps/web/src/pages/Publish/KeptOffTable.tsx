import { Box, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

import { type Column, PagedTable } from '@/components/organisms';
import { countOf, formatDate } from '@rigseat/domain';
import type { KeptOff } from '@rigseat/domain/admin';

const columns: Column<KeptOff>[] = [
  {
    heading: 'Member',
    sortBy: ({ displayName }) => displayName,
    cell: ({ displayName, label, shiftName, station }) => (
      <>
        <Text fw={600}>{displayName}</Text>
        <Text c="quiet" size="sm">
          {label} · {shiftName} · {station}
        </Text>
      </>
    ),
  },
  {
    heading: 'Why, and when',
    sortBy: ({ dates }) => dates.join(),
    cell: ({ refusal, dates }) => {
      const days = dates.map((date) => formatDate(date, 'withYear'));
      return (
        <Box maw="32rem">
          <Text>{refusal.message}</Text>
          <Text c="quiet" component="details" size="sm">
            <summary>
              {countOf(days.length, 'shift')}, starting {days[0]}
            </summary>
            {days.join(' · ')}
          </Text>
        </Box>
      );
    },
  },
];

export function KeptOffTable({ entries }: { entries: KeptOff[] }): ReactNode {
  if (entries.length === 0) return null;
  return (
    <>
      <Box>
        <Title order={2}>Kept off their spots</Title>
        <Text c="quiet">
          These crew members are not eligible on some days. Their spots stay open then.
        </Text>
      </Box>
      <PagedTable
        columns={columns}
        label="Kept off their spots"
        rowKey={(entry) => entries.indexOf(entry)}
        rows={entries}
      />
    </>
  );
}
