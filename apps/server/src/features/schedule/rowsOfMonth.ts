import { hoursOfMonth } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { listSpotsDuring, type SpotRow } from '../spots/queries';
import { listStationVersions } from './queries';
import { rowsOfStation } from './rowsOfStation';
import { type ScheduleRows, withTrades } from './scheduleRows';

/** Of one station, or of all. Only the stations that have changed are read again. */
export async function rowsOfMonth(tx: Tx, month: string, station?: string): Promise<ScheduleRows> {
  const hours = hoursOfMonth(month, tx.department.timezone);
  const versions = await listStationVersions(tx, station);
  const stations = [];
  for (const version of versions) stations.push(await rowsOfStation(tx, hours, version));

  // A shift that changed its station between two reads would be there twice, or not at all.
  if (stations.length > 1 && !stations.every(({ wasSaved }) => wasSaved)) {
    const [latest] = await listStationVersions(tx);
    if (latest?.shared !== versions[0]?.shared)
      return withTrades(tx, await listSpotsDuring(tx, hours));
  }

  return {
    shifts: stations.flatMap(({ shifts }) => shifts).sort(([a], [b]) => byStartThenHome(a, b)),
    trades: new Map(stations.flatMap(({ trades }) => [...trades])),
  };
}

function byStartThenHome(a: SpotRow, b: SpotRow): number {
  if (a.shiftStart === b.shiftStart) return Number(a.isHomeShift) - Number(b.isHomeShift);
  return a.shiftStart < b.shiftStart ? -1 : 1;
}
