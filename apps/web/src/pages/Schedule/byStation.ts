import type { CrewedShift } from '@/data/services/shifts';
import { groupBy } from '@rigseat/domain';

export function byStation(shifts: CrewedShift[]): [string, CrewedShift[]][] {
  const groups = [...groupBy(shifts, ({ station }) => station)];
  return groups.sort(([a], [b]) => a.localeCompare(b, 'en-US', { numeric: true }));
}
