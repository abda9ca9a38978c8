import type { MantineBreakpoint } from '@mantine/core';
import type { ReactNode } from 'react';

import { compareNames } from '@rigseat/domain/admin';

export type Column<Row> = {
  heading: string;
  /** For a column of buttons, whose heading only a screen reader needs. */
  hidesHeading?: boolean;
  cell: (row: Row) => ReactNode;
  sortBy?: (row: Row) => number | string;
  align?: 'right';
  visibleFrom?: MantineBreakpoint;
};

export function actionsColumn<Row>(cell: (row: Row) => ReactNode): Column<Row> {
  return { heading: 'Actions', hidesHeading: true, align: 'right', cell };
}

export type Sorting = { heading: string; direction: 'ascending' | 'descending' };

function compare(a: number | string, b: number | string): number {
  if (typeof a === 'number' && typeof b === 'number') return a - b;
  return compareNames(String(a), String(b));
}

export function sortRows<Row>(rows: Row[], columns: Column<Row>[], sorting: Sorting | null): Row[] {
  const sortBy = columns.find(({ heading }) => heading === sorting?.heading)?.sortBy;
  if (!sortBy) return rows;
  const sign = sorting?.direction === 'descending' ? -1 : 1;
  return rows.toSorted((a, b) => sign * compare(sortBy(a), sortBy(b)));
}
