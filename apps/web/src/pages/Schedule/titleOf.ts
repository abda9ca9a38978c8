import type { CrewedShift } from '@/data/services/shifts';

/** "Engine 2 · A shift", with no line break inside the crew's name. */
export function titleOf({ name, crewName }: CrewedShift): string {
  return crewName ? `${name} · ${crewName.replaceAll(' ', '\u00A0')}` : name;
}
