import type { ReactNode } from 'react';

import type { CrewedShift } from '@/data/services/shifts';
import type { Spot } from '@rigseat/domain';

import { FillBar } from './FillBar';
import classes from './month.module.css';
import { gapsOf, staffingOf } from './staffing';

type Props = { shift: CrewedShift; showsNames: boolean; showsStation: boolean };

function lineOf({ assigneeName, label, flag }: Spot): string {
  if (!assigneeName) return `Open: ${label}`;
  return flag ? `Ineligible: ${assigneeName}` : assigneeName;
}

/** One shift in a day of the month. */
export function ShiftLines({ shift, showsNames, showsStation }: Props): ReactNode {
  const staffing = staffingOf([shift]);
  const gaps = gapsOf(shift);
  const listed = shift.spots.filter(
    (spot) => gaps.includes(spot) || (showsNames && spot.assigneeId),
  );
  const title = [shift.name, showsStation && shift.station, shift.crewName]
    .filter(Boolean)
    .join(' · ');

  return (
    <div>
      <div className={`${classes.heading} ${classes.detail}`}>
        <span>{title}</span>
        <span>
          {staffing.filled}/{staffing.total}
        </span>
      </div>
      <FillBar {...staffing} />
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
