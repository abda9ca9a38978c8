import { Card } from '@mantine/core';
import { type ReactNode, useRef } from 'react';

import { type Column, PagedTable, Pager } from '@/components/organisms';
import {
  type Report,
  REPORT_PAGE_SIZE,
  type ReportAnswer,
  type ReportRow,
} from '@rigseat/domain/admin';

import { ReportCell } from './ReportCell';
import classes from './styles.module.css';

/** For a column that its page draws in its own way. */
export type OwnCells<Row> = Partial<Record<keyof Row, (row: Row) => ReactNode>>;

type Props<Row, Totals> = {
  report: Report<Row, Totals>;
  answer: ReportAnswer<Row, Totals>;
  cells?: OwnCells<Row>;
  page: number;
  onTurn: (page: number) => void;
};

const NUMBER_KINDS = new Set(['count', 'hours', 'percent']);

export function ReportTable<Row extends ReportRow, Totals>(props: Props<Row, Totals>): ReactNode {
  const { report, answer, cells, page, onTurn } = props;
  const { rows, rowCount } = answer;
  const card = useRef<HTMLDivElement>(null);
  // One page of many cannot be sorted here.
  const isWhole = rows.length === rowCount;

  const columns = report.columns.map(({ key, heading, kind }): Column<Row> => {
    const isNumber = NUMBER_KINDS.has(kind);
    const sortBy = (row: Row): number | string =>
      isNumber ? Number(row[key]) : String(row[key] ?? '');
    return {
      heading,
      cell: cells?.[key] ?? ((row) => <ReportCell kind={kind} value={row[key] ?? null} />),
      align: isNumber ? 'right' : undefined,
      sortBy: isWhole ? sortBy : undefined,
    };
  });

  function turnTo(next: number): void {
    onTurn(next);
    card.current?.scrollIntoView();
  }

  return (
    <Card className={classes.table} padding={0} ref={card}>
      <PagedTable
        columns={columns}
        key={rowCount}
        label={report.title}
        rowKey={(row) => rows.indexOf(row)}
        rows={rows}
      />
      {!isWhole && (
        <Pager onChange={turnTo} page={page} pageSize={REPORT_PAGE_SIZE} rowCount={rowCount} />
      )}
    </Card>
  );
}
