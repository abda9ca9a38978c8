import type { SpotSummary } from '@rigseat/domain';

/** Leaves out what not every reader may see, such as the clock-in. */
export function toSpotSummary(spot: SpotSummary): SpotSummary {
  const { id, shiftId, shiftName, station, isHomeShift, label, start, end } = spot;
  return { id, shiftId, shiftName, station, isHomeShift, label, start, end };
}
