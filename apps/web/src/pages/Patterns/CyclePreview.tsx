import { Alert, Box, Group, Text } from '@mantine/core';
import { ChevronLeft, ChevronRight, TriangleAlert } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { IconButton } from '@/components/atoms';
import { InlineRefusal, SectionCard } from '@/components/molecules';
import { MonthTable } from '@/components/organisms';
import { useToday } from '@/hooks/useToday';
import { addMonths, dateSchema, formatDate, monthOf } from '@rigseat/domain';
import {
  findRotationRefusal,
  type PatternBody,
  repeatSchema,
  type Template,
  turnsBetween,
} from '@rigseat/domain/admin';

import { toneOf } from './crews';
import { findWarnings } from './findWarnings';
import classes from './styles.module.css';

export function CyclePreview({ template }: { template: Template | undefined }): ReactNode {
  const today = useToday();
  const [monthsAhead, setMonthsAhead] = useState(0);
  const [anchorDate, repeat, crews] = useWatch<PatternBody, ['anchorDate', 'repeat', 'crews']>({
    name: ['anchorDate', 'repeat', 'crews'],
  });
  if (!dateSchema.safeParse(anchorDate).success || !repeatSchema.safeParse(repeat).success) {
    return <SectionCard description="Finish choosing the days to see them here." title="Preview" />;
  }

  const pattern = { anchorDate, repeat, crews };
  const month = addMonths(monthOf(anchorDate > today ? anchorDate : today), monthsAhead);
  const turns = turnsBetween(pattern, `${month}-01`, `${addMonths(month, 1)}-01`);

  function renderDay(date: string): ReactNode {
    const turn = turns.find((each) => each.date === date);
    const tone = turn && toneOf(turn.crew ? crews.indexOf(turn.crew) : 0);
    return (
      <Box bg={tone && `var(--${tone}-fill)`} c={tone ? 'white' : 'quiet'} className={classes.day}>
        <Text fw={700} size="sm">
          {Number(date.slice(8))}
        </Text>
        {turn && (
          <Text fz={11} truncate>
            {turn.crew?.name ?? 'Open'}
          </Text>
        )}
      </Box>
    );
  }

  const arrows = (
    <Group gap={0}>
      <IconButton
        icon={ChevronLeft}
        label="Previous month"
        onClick={() => setMonthsAhead(monthsAhead - 1)}
      />
      <IconButton
        icon={ChevronRight}
        label="Next month"
        onClick={() => setMonthsAhead(monthsAhead + 1)}
      />
    </Group>
  );

  return (
    <SectionCard
      actions={arrows}
      description="Each coloured day gets a shift."
      title={formatDate(month, 'monthAndYear')}
    >
      <MonthTable month={month}>{renderDay}</MonthTable>
      <InlineRefusal error={findRotationRefusal(pattern)} />
      {findWarnings(pattern, turns, template).map((warning) => (
        <Alert color="warning" icon={<TriangleAlert />} key={warning} p="sm">
          {warning}
        </Alert>
      ))}
    </SectionCard>
  );
}
