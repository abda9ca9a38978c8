import { Button, Group, Stack, Text } from '@mantine/core';
import { Download, type LucideIcon, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';

import { EmptyState, InlineRefusal } from '@/components/molecules';
import { Page, QueryView } from '@/components/templates';
import { useReport } from '@/hooks/reports/useReport';
import { useReportDownload } from '@/hooks/reports/useReportDownload';
import { type ChangeQuery, useReportQuery } from '@/hooks/reports/useReportQuery';
import { useToday } from '@/hooks/useToday';
import type { Report, ReportAnswer, ReportFilter, ReportRow } from '@rigseat/domain/admin';

import { DaysPicker } from './DaysPicker';
import { calendarPeriods, comingPeriods } from './periods';
import { ReportSearch } from './ReportSearch';
import { type OwnCells, ReportTable } from './ReportTable';
import { ReportTabs } from './ReportTabs';
import classes from './styles.module.css';

type Props<Row, Totals> = {
  report: Report<Row, Totals>;
  description: string;
  /** How the figures are counted. */
  footnote?: string;
  looksAhead?: boolean;
  empty: { icon: LucideIcon; title: string };
  cells?: OwnCells<Row>;
  ownFilter?: (filter: ReportFilter, change: ChangeQuery) => ReactNode;
  /** Figures and charts, above the table. */
  children?: (answer: ReportAnswer<Row, Totals>) => ReactNode;
};

const FORMATS = [
  { format: 'csv', label: 'CSV' },
  { format: 'xlsx', label: 'Excel' },
] as const;

const NO_MATCH = {
  icon: SearchX,
  title: 'Nothing matches',
  description: 'Try other words, or other days.',
};

export function ReportPage<Row extends ReportRow, Totals>(props: Props<Row, Totals>): ReactNode {
  const { report, description, footnote, looksAhead, empty, cells, ownFilter, children } = props;
  const today = useToday();
  const periods = looksAhead ? comingPeriods(today) : calendarPeriods(today);
  const [query, change] = useReportQuery(periods[0].days);
  const { page, ...filter } = query;
  const days = { from: filter.from, to: filter.to };
  const read = useReport(report, query);
  const download = useReportDownload(report.name);

  const downloadButtons = FORMATS.map(({ format, label }) => (
    <Button
      aria-label={`Download ${label}`}
      key={format}
      leftSection={<Download />}
      loading={download.isPending && download.variables.format === format}
      onClick={() => download.mutate({ ...filter, format })}
      variant="default"
    >
      {label}
    </Button>
  ));

  function changeFilter(changes: Partial<ReportFilter>): void {
    if (download.isError) download.reset();
    change(changes);
  }

  return (
    <Page actions={downloadButtons} description={description} title={report.title}>
      <InlineRefusal error={download.error} />
      <ReportTabs days={looksAhead ? undefined : days} />
      <Group align="flex-start" gap="sm">
        <DaysPicker days={days} onChange={changeFilter} periods={periods} />
        <ReportSearch
          onSearch={(search) => changeFilter({ search })}
          search={filter.search ?? ''}
        />
      </Group>
      {ownFilter?.(filter, changeFilter)}
      <QueryView
        empty={<EmptyState description="Try other days." {...(filter.search ? NO_MATCH : empty)} />}
        isEmpty={({ rowCount }) => rowCount === 0}
        query={read}
      >
        {(answer) => (
          <Stack aria-busy={read.isPlaceholderData} className={classes.answer} gap="lg">
            {children?.(answer)}
            <ReportTable
              answer={answer}
              cells={cells}
              onTurn={(next) => change({ page: next })}
              page={page}
              report={report}
            />
          </Stack>
        )}
      </QueryView>
      {footnote && (
        <Text c="quiet" maw="60rem" size="sm">
          {footnote}
        </Text>
      )}
    </Page>
  );
}
