import type { ReactNode } from 'react';

import { formatDate, WEEKDAYS, weeksOf } from '@rigseat/domain';

import classes from './styles.module.css';

type Props = { month: string; children: (date: string) => ReactNode };

export function MonthTable({ month, children }: Props): ReactNode {
  return (
    <table aria-label={formatDate(month, 'monthAndYear')} className={classes.month}>
      <thead>
        <tr>
          {WEEKDAYS.map(({ name }) => (
            <th key={name} scope="col">
              {name}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {weeksOf(month).map((week) => (
          <tr key={week.join()}>
            {week.map((date, column) => (
              <td key={date ?? column}>{date && children(date)}</td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
