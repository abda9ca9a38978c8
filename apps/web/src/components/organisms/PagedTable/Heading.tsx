import { Table, UnstyledButton, VisuallyHidden } from '@mantine/core';
import { ArrowDown, ArrowUp, ChevronsUpDown } from 'lucide-react';
import type { ReactNode } from 'react';

import type { Column, Sorting } from './columns';
import classes from './styles.module.css';

type Props<Row> = {
  column: Column<Row>;
  sorting: Sorting | null;
  onSort: (sorting: Sorting) => void;
};

const arrows = { ascending: ArrowUp, descending: ArrowDown, none: ChevronsUpDown };

export function Heading<Row>({ column, sorting, onSort }: Props<Row>): ReactNode {
  const { heading, hidesHeading, sortBy, align, visibleFrom } = column;
  const direction = sorting?.heading === heading ? sorting.direction : 'none';
  const next = direction === 'ascending' ? 'descending' : 'ascending';
  const Arrow = arrows[direction];
  const text = hidesHeading ? <VisuallyHidden>{heading}</VisuallyHidden> : heading;

  return (
    <Table.Th aria-sort={sortBy && direction} scope="col" ta={align} visibleFrom={visibleFrom}>
      {sortBy ? (
        <UnstyledButton
          className={classes.sorter}
          onClick={() => onSort({ heading, direction: next })}
        >
          {text}
          <Arrow className="screen-only" size={14} />
        </UnstyledButton>
      ) : (
        text
      )}
    </Table.Th>
  );
}
