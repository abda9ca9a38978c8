import { Group, Stack, Text } from '@mantine/core';
import { X } from 'lucide-react';
import type { ReactNode } from 'react';

import { IconButton, Pill } from '@/components/atoms';
import { type Column, PagedTable } from '@/components/organisms';
import type { RosterPreview } from '@rigseat/domain/admin';

import { LineDetails } from './LineDetails';
import { type Line, OUTCOMES } from './lines';

type Props = {
  lines: Line[];
  added: RosterPreview['newQualifications'];
  onLeaveOut: (row: number) => void;
};

function outcomePill({ outcome }: Line): ReactNode {
  return <Pill tone={OUTCOMES[outcome].tone}>{OUTCOMES[outcome].label}</Pill>;
}

export function LineTable({ lines, added, onLeaveOut }: Props): ReactNode {
  const columns: Column<Line>[] = [
    { heading: 'Row', visibleFrom: 'xs', sortBy: ({ row }) => row, cell: ({ row }) => row },
    {
      heading: 'Member',
      sortBy: ({ name }) => name,
      cell: (line) => (
        <Stack gap={6} style={{ overflowWrap: 'anywhere' }}>
          <Group gap="xs" hiddenFrom="xs">
            {outcomePill(line)}
            <Text c="quiet" size="sm">
              Row {line.row}
            </Text>
          </Group>
          <div>
            <Text fw={600}>{line.name}</Text>
            {line.member && (
              <Text c="quiet" size="sm">
                {line.member.email ?? 'No address to invite'}
                {line.member.phone && ` · ${line.member.phone}`}
              </Text>
            )}
          </div>
          <LineDetails added={added} line={line} />
        </Stack>
      ),
    },
    { heading: 'Result', visibleFrom: 'xs', cell: outcomePill },
  ];

  return (
    <PagedTable
      columns={columns}
      label="Preview"
      pageSize={25}
      rowActions={({ row }) => (
        <IconButton icon={X} label={`Leave out row ${row}`} onClick={() => onLeaveOut(row)} />
      )}
      rowKey={({ row }) => row}
      rows={lines}
    />
  );
}
