import { LRUCache } from 'lru-cache';

import { type Hours, hoursOfMonth } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { listSpotsDuring, type SpotRow } from '../spots/queries';
import { listStationVersions, type StationVersion } from './queries';
import { type ScheduleRows, withTrades } from './scheduleRows';

const MOST_SAVED_SPOTS = 60_000;

const savedMonths = new LRUCache<string, { version: string; rows: ScheduleRows }>({
  maxSize: MOST_SAVED_SPOTS,
  sizeCalculation: ({ rows }) => rows.shifts.flat().length + 1,
});

// After a change, every open phone asks at once. One reads, and the rest wait for its rows.
const readings = new Map<string, Promise<ScheduleRows>>();

function readOnce(key: string, read: () => Promise<ScheduleRows>): Promise<ScheduleRows> {
  const reading = readings.get(key) ?? read().finally(() => readings.delete(key));
  readings.set(key, reading);
  return reading;
}

/**
 * Only rows are saved. Reasons depend on the clock and on other departments, so they never are.
 * Not for a transaction that writes: the version changes only when it commits.
 */
export async function rowsOfMonth(tx: Tx, month: string, station?: string): Promise<ScheduleRows> {
  const hours = hoursOfMonth(month, tx.department.timezone);
  const stations: ScheduleRows[] = [];
  for (const version of await listStationVersions(tx, station)) {
    stations.push(await rowsOfStation(tx, hours, version));
  }
  return {
    shifts: stations.flatMap(({ shifts }) => shifts).sort(([a], [b]) => byStartThenHome(a, b)),
    trades: new Map(stations.flatMap(({ trades }) => [...trades])),
  };
}

async function rowsOfStation(
  tx: Tx,
  hours: Hours,
  { station, version }: StationVersion,
): Promise<ScheduleRows> {
  const key = `${tx.department.id} ${hours.start} ${hours.end} ${station}`;
  const saved = savedMonths.get(key);
  if (saved?.version === version) return saved.rows;

  return readOnce(`${version} ${key}`, async () => {
    const rows = await withTrades(tx, await listSpotsDuring(tx, hours, station));
    savedMonths.set(key, { version, rows });
    return rows;
  });
}

function byStartThenHome(a: SpotRow, b: SpotRow): number {
  if (a.shiftStart === b.shiftStart) return Number(a.isHomeShift) - Number(b.isHomeShift);
  return a.shiftStart < b.shiftStart ? -1 : 1;
}
