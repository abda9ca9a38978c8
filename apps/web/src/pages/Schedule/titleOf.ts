import type { CrewedShift } from '@/data/services/shifts';

/** "Engine 2 · A shift" */
export function titleOf({ name, crewName }: CrewedShift): string {
  return crewName ? `${name} · ${crewName}` : name;
}
