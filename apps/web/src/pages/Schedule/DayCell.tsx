import { VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link, useLocation } from 'react-router';

import { formatDate, type Shift } from '@rigseat/domain';

import classes from './month.module.css';
import { gapsOf } from './staffing';

type Props = { date: string; today: string; shifts: Shift[]; children: ReactNode };

export function DayCell({ date, today, shifts, children }: Props): ReactNode {
  const { search } = useLocation();
  const gaps = shifts.flatMap(gapsOf).length;

  return (
    <Link
      aria-current={date === today ? 'date' : undefined}
      className={classes.day}
      data-past={date < today || undefined}
      to={{ pathname: `/schedule/${date}`, search }}
    >
      <VisuallyHidden>{formatDate(date, 'long')}</VisuallyHidden>
      <div className={classes.dayHead}>
        <span aria-hidden className={classes.dayNumber}>
          {Number(date.slice(8))}
        </span>
        {gaps > 0 && (
          <span className={classes.gapCount}>
            {gaps}
            <span className={classes.detail}>{gaps === 1 ? ' gap' : ' gaps'}</span>
          </span>
        )}
      </div>
      {children}
    </Link>
  );
}
