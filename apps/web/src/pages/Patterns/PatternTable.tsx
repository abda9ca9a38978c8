import { Anchor, Group, Text } from '@mantine/core';
import { Copy, Trash2 } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Link, useNavigate } from 'react-router';

import { IconButton, Pill } from '@/components/atoms';
import { ConfirmDialog } from '@/components/molecules';
import { type Column, PagedTable } from '@/components/organisms';
import { useSession } from '@/context/SessionContext';
import { type FullPattern, useRemovePattern } from '@/hooks/patterns/usePatterns';
import { describeRepeat } from '@/utils/describeRepeat';
import { describeWallHours } from '@/utils/describeWallHours';
import { patternName } from '@/utils/patternName';
import { formatDate } from '@rigseat/domain';

import { toneOf } from './crews';

const columns: Column<FullPattern>[] = [
  {
    heading: 'Shift',
    cell: (pattern) => (
      <>
        <Anchor component={Link} to={`/patterns/${pattern.id}`}>
          {patternName(pattern)}
        </Anchor>
        <Text c="quiet" size="sm">
          {describeWallHours(pattern.template)}
        </Text>
        <Text hiddenFrom="sm" size="sm">
          {describeRepeat(pattern.repeat)}
        </Text>
      </>
    ),
  },
  {
    heading: 'Repeats',
    visibleFrom: 'sm',
    cell: ({ repeat, anchorDate }) => (
      <>
        <Text>{describeRepeat(repeat)}</Text>
        <Text c="quiet" size="sm">
          From {formatDate(anchorDate, 'withYear')}
        </Text>
      </>
    ),
  },
  {
    heading: 'Crews',
    visibleFrom: 'sm',
    cell: ({ crews, template }) => (
      <Group gap={6}>
        {crews.length === 0 && <Text c="quiet">Open for sign-up</Text>}
        {crews.map(({ name, seats }, index) => (
          <Pill key={index} tone={toneOf(index)}>
            {name} · {seats.length} of {template.spots.length}
          </Pill>
        ))}
      </Group>
    ),
  },
];

export function PatternTable({ patterns }: { patterns: FullPattern[] }): ReactNode {
  const { isAdmin } = useSession();
  const navigate = useNavigate();
  const remove = useRemovePattern();
  const [toDelete, setToDelete] = useState<FullPattern | null>(null);

  function actionsFor(pattern: FullPattern): ReactNode {
    return (
      <Group gap={0} justify="flex-end" wrap="nowrap">
        <IconButton
          icon={Copy}
          label={`Duplicate ${patternName(pattern)}`}
          onClick={() => navigate(`/patterns/new?like=${pattern.id}`)}
        />
        <IconButton
          icon={Trash2}
          label={`Delete ${patternName(pattern)}`}
          onClick={() => setToDelete(pattern)}
        />
      </Group>
    );
  }

  return (
    <>
      <PagedTable
        columns={columns}
        label="Patterns"
        rowActions={isAdmin ? actionsFor : undefined}
        rowKey={({ id }) => id}
        rows={patterns}
      />
      {toDelete && (
        <ConfirmDialog
          confirmLabel="Delete"
          input={toDelete.id}
          onClose={() => setToDelete(null)}
          title={`Delete ${patternName(toDelete)}?`}
          write={remove}
        >
          Its crews are deleted too. Published shifts stay on the schedule.
        </ConfirmDialog>
      )}
    </>
  );
}
