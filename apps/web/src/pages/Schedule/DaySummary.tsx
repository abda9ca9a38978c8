import type { ReactNode } from 'react';

import type { CrewedShift } from '@/data/services/shifts';
import { countOf } from '@rigseat/domain';

import { FillHeading } from './FillHeading';
import classes from './month.module.css';
import { gapsOf, staffingOf } from './staffing';

const MOST_GAPS_LISTED = 4;

/** A day of the month with too many shifts to list. */
export function DaySummary({ shifts }: { shifts: CrewedShift[] }): ReactNode {
  if (shifts.length === 0) return null;
  const staffing = staffingOf(shifts);
  const crewNames = new Set(shifts.flatMap(({ crewName }) => crewName ?? []));
  const gaps = shifts.flatMap((shift) =>
    gapsOf(shift).map((spot) => ({ ...spot, station: shift.station })),
  );

  return (
    <div>
      <FillHeading staffing={staffing} title={countOf(shifts.length, 'shift')} />
      <ul className={`${classes.lines} ${classes.detail}`}>
        {crewNames.size > 0 && <li>{[...crewNames].join(', ')}</li>}
        {gaps.slice(0, MOST_GAPS_LISTED).map(({ id, station, label }) => (
          <li data-gap key={id}>
            {station}: {label}
          </li>
        ))}
        {gaps.length > MOST_GAPS_LISTED && <li>and {gaps.length - MOST_GAPS_LISTED} more</li>}
      </ul>
    </div>
  );
}
