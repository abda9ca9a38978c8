import type { SpotSummary } from './api/shifts';
import { formatDay, formatHours } from './time/format';

/** "1 day", "2 days" */
export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "Firefighter, EMT and Medic". Hermes has no `Intl.ListFormat`. */
export function listOf(names: string[]): string {
  if (names.length < 2) return names.join('');
  return `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

/** "Thu, Jan 14, Night · Medic · Station 1, 18:00 – 06:00" */
export function describeSpot(spot: SpotSummary, zone: string): string {
  const shift = `${formatDay(spot.start, zone)}, ${spot.shiftName}`;
  return `${shift} · ${spot.label} · ${spot.station}, ${formatHours(spot, zone)}`;
}
