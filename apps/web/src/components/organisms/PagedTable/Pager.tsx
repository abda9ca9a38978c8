import { Group, Text } from '@mantine/core';
import { ChevronLeft, ChevronRight, ChevronsLeft, ChevronsRight } from 'lucide-react';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/atoms';

import classes from './styles.module.css';

type Props = { page: number; pageSize: number; rowCount: number; onChange: (page: number) => void };

const { format } = new Intl.NumberFormat('en-US');

export function Pager({ page, pageSize, rowCount, onChange }: Props): ReactNode {
  const lastPage = Math.ceil(rowCount / pageSize);
  const firstRow = (page - 1) * pageSize + 1;
  const lastRow = Math.min(page * pageSize, rowCount);
  const turns = [
    { label: 'First page', icon: ChevronsLeft, to: 1 },
    { label: 'Previous page', icon: ChevronLeft, to: Math.max(page - 1, 1) },
    { label: 'Next page', icon: ChevronRight, to: Math.min(page + 1, lastPage) },
    { label: 'Last page', icon: ChevronsRight, to: lastPage },
  ];

  return (
    <Group className={classes.pager} gap={0} justify="space-between">
      <Text aria-live="polite" c="quiet" size="sm">
        {format(firstRow)}–{format(lastRow)} of {format(rowCount)}
      </Text>
      <Group className="screen-only" gap={0}>
        {turns.map(({ label, icon, to }) => (
          <IconButton
            disabled={to === page}
            icon={icon}
            key={label}
            label={label}
            onClick={() => onChange(to)}
          />
        ))}
      </Group>
    </Group>
  );
}
