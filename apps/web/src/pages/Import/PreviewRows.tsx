import { Button, Group, Stack, Text } from '@mantine/core';
import { Columns3 } from 'lucide-react';
import { type ReactNode, useMemo, useState } from 'react';

import { EmptyState } from '@/components/molecules';
import { formatNumber } from '@/utils/formatNumber';
import { listOf } from '@rigseat/domain';

import { linesOf, VIEWS } from './lines';
import { LineTable } from './LineTable';
import type { Review } from './review';

const MOST_NAMED = 20;

function nameRows(rows: number[]): string {
  if (rows.length > MOST_NAMED) return `${rows.length} rows`;
  return `${rows.length === 1 ? 'row' : 'rows'} ${listOf(rows.map(String))}`;
}

export function PreviewRows({ preview, corrections, onCorrect }: Review): ReactNode {
  const { leftOutRows = [] } = corrections;
  const [chosenView, setChosenView] = useState('All');
  const views = useMemo(() => {
    const all = linesOf(preview);
    return VIEWS.map(({ label, holds }) => ({ label, lines: all.filter(holds) })).filter(
      ({ lines }) => lines.length > 0,
    );
  }, [preview]);
  const shown = views.find(({ label }) => label === chosenView) ?? views[0];
  const problemOfFile = preview.problems.find(({ displayName }) => displayName === undefined);

  return (
    <Stack gap="sm">
      {leftOutRows.length > 0 && (
        <Group justify="space-between">
          <Text c="quiet">You left out {nameRows(leftOutRows)}.</Text>
          <Button onClick={() => onCorrect({ leftOutRows: [] })} variant="subtle">
            Put back
          </Button>
        </Group>
      )}
      {shown && !problemOfFile ? (
        <>
          <Group aria-label="Show" gap="xs" role="group">
            {views.map(({ label, lines }) => (
              <Button
                aria-pressed={label === shown.label}
                key={label}
                onClick={() => setChosenView(label)}
                px="md"
                variant={label === shown.label ? 'light' : 'default'}
              >
                {label} · {formatNumber(lines.length)}
              </Button>
            ))}
          </Group>
          <LineTable
            added={preview.newQualifications}
            key={shown.label}
            lines={shown.lines}
            onLeaveOut={(row) => onCorrect({ leftOutRows: [...new Set([...leftOutRows, row])] })}
          />
        </>
      ) : (
        <EmptyState
          description={problemOfFile?.message}
          icon={Columns3}
          title="Nobody to import yet"
          tone="warning"
        />
      )}
      {!problemOfFile && preview.passedOverRows.length > 0 && (
        <Text c="quiet" size="sm">
          Passed over as totals, notes, headings or blanks: {nameRows(preview.passedOverRows)}.
        </Text>
      )}
    </Stack>
  );
}
