import type { CrewedShift } from '@/data/services/shifts';
import { groupBy, soonestFirst } from '@rigseat/domain';
import { compareNames } from '@rigseat/domain/admin';

/** Shifts that start together go by name, so that they keep their places from day to day. */
export function byStation(shifts: CrewedShift[]): [string, CrewedShift[]][] {
  const sorted = shifts.toSorted(
    (a, b) =>
      compareNames(a.station, b.station) || soonestFirst(a, b) || compareNames(a.name, b.name),
  );
  return [...groupBy(sorted, ({ station }) => station)];
}
