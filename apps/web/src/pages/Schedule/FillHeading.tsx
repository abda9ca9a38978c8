import type { ReactNode } from 'react';

import { FillBar } from './FillBar';
import classes from './month.module.css';
import type { Staffing } from './staffing';

type Props = { title: string; staffing: Staffing };

export function FillHeading({ title, staffing }: Props): ReactNode {
  return (
    <>
      <div className={`${classes.heading} ${classes.detail}`}>
        <span>{title}</span>
        <span>
          {staffing.filled}/{staffing.total}
        </span>
      </div>
      <FillBar {...staffing} />
    </>
  );
}
