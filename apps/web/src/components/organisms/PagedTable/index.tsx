import { Card, Table } from '@mantine/core';
import { type ReactNode, useRef, useState } from 'react';

import { actionsColumn, type Column, type Sorting, sortRows } from './columns';
import { Heading } from './Heading';
import { Pager } from './Pager';
import classes from './styles.module.css';

export type { Column };

type Props<Row> = {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  rowKey: (row: Row) => number | string;
  rowActions?: (row: Row) => ReactNode;
  pageSize?: number;
};

/** Sorts and pages in the browser. A new `key` sends it back to its first page. */
export function PagedTable<Row>({
  label,
  columns: dataColumns,
  rows,
  rowKey,
  rowActions,
  pageSize = 50,
}: Props<Row>): ReactNode {
  const columns = rowActions ? [...dataColumns, actionsColumn(rowActions)] : dataColumns;
  const [sorting, setSorting] = useState<Sorting | null>(null);
  const [chosenPage, setChosenPage] = useState(1);
  const page = Math.min(chosenPage, Math.ceil(rows.length / pageSize));
  const shown = sortRows(rows, columns, sorting).slice((page - 1) * pageSize, page * pageSize);
  const card = useRef<HTMLDivElement>(null);

  function sort(next: Sorting): void {
    setSorting(next);
    setChosenPage(1);
  }

  function turnTo(next: number): void {
    setChosenPage(next);
    card.current?.scrollIntoView();
  }

  return (
    <Card className={classes.card} padding={0} ref={card}>
      <div aria-label={label} className={classes.scroller} role="group" tabIndex={0}>
        <Table aria-label={label} highlightOnHover>
          <Table.Thead>
            <Table.Tr>
              {columns.map((column) => (
                <Heading column={column} key={column.heading} onSort={sort} sorting={sorting} />
              ))}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {shown.map((row) => (
              <Table.Tr key={rowKey(row)}>
                {columns.map(({ heading, cell, align, visibleFrom }) => (
                  <Table.Td key={heading} ta={align} visibleFrom={visibleFrom}>
                    {cell(row)}
                  </Table.Td>
                ))}
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </div>
      {rows.length > pageSize && (
        <Pager onChange={turnTo} page={page} pageSize={pageSize} rowCount={rows.length} />
      )}
    </Card>
  );
}
