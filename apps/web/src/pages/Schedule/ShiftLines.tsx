import type { ReactNode } from 'react';

import type { CrewedShift } from '@/data/services/shifts';
import type { Spot } from '@rigseat/domain';

import { FillHeading } from './FillHeading';
import classes from './month.module.css';
import { gapsOf, staffingOf } from './staffing';
import { titleOf } from './titleOf';

type Props = { shift: CrewedShift; showsNames: boolean };

function lineOf({ assigneeName, label, flag }: Spot): string {
  if (!assigneeName) return `Open: ${label}`;
  return flag ? `Ineligible: ${assigneeName}` : assigneeName;
}

/** One shift in a day of the month. */
export function ShiftLines({ shift, showsNames }: Props): ReactNode {
  const staffing = staffingOf([shift]);
  const gaps = gapsOf(shift);
  const listed = shift.spots.filter(
    (spot) => gaps.includes(spot) || (showsNames && spot.assigneeId),
  );

  return (
    <div>
      <FillHeading staffing={staffing} title={titleOf(shift)} />
      <ul className={`${classes.lines} ${classes.detail}`}>
        {listed.map((spot) => (
          <li data-gap={gaps.includes(spot) || undefined} key={spot.id}>
            {lineOf(spot)}
          </li>
        ))}
      </ul>
    </div>
  );
}
