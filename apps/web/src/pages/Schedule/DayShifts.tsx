import type { ReactNode } from 'react';

import type { CrewedShift } from '@/data/services/shifts';

import { byStation } from './byStation';
import classes from './month.module.css';
import { ShiftLines } from './ShiftLines';

type Props = { shifts: CrewedShift[]; showsNames: boolean; showsStations: boolean };

export function DayShifts({ shifts, showsNames, showsStations }: Props): ReactNode {
  return byStation(shifts).map(([station, ofStation]) => (
    <div className={classes.station} key={station}>
      {showsStations && <div className={`${classes.stationName} ${classes.detail}`}>{station}</div>}
      {ofStation.map((shift) => (
        <ShiftLines key={shift.id} shift={shift} showsNames={showsNames} />
      ))}
    </div>
  ));
}
