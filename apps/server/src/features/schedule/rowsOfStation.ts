import { LRUCache } from 'lru-cache';

import type { Hours } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { listSpotsDuring } from '../spots/queries';
import type { StationVersion } from './queries';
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
export async function rowsOfStation(
  tx: Tx,
  hours: Hours,
  { station, own, shared }: StationVersion,
): Promise<ScheduleRows & { wasSaved: boolean }> {
  const key = `${tx.department.id} ${hours.start} ${hours.end} ${station}`;
  const version = `${own} ${shared}`;
  const saved = savedMonths.get(key);
  if (saved?.version === version) return { wasSaved: true, ...saved.rows };

  const read = await readOnce(`${version} ${key}`, async () => {
    const rows = await withTrades(tx, await listSpotsDuring(tx, hours, station));
    savedMonths.set(key, { version, rows });
    return rows;
  });
  return { wasSaved: false, ...read };
}
