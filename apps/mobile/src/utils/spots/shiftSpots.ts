import { overlaps, type Shift, type Spot, type SpotSummary } from '@rigseat/domain';

/** A spot that also names its shift, so that a sheet can show it by itself. */
export type ShiftSpot = Spot & SpotSummary;

export type FilledSpot = ShiftSpot & { assigneeId: string; assigneeName: string };

export function spotsOf({ name, station, isHomeShift, spots }: Shift): ShiftSpot[] {
  return spots.map((spot) => ({ ...spot, shiftName: name, station, isHomeShift }));
}

export function isFilled(spot: ShiftSpot): spot is FilledSpot {
  return spot.assigneeId !== null;
}

/** What has become of an open spot: the part of its hours that is still open, or else the one that was taken. */
export function followSpot(seen: SpotSummary, shift: Shift): ShiftSpot | undefined {
  const spots = spotsOf(shift);
  const same = spots.find(({ id }) => id === seen.id);
  const parts = spots.filter((part) => part.seatId === same?.seatId && overlaps(part, seen));
  return parts.find((part) => !isFilled(part) && part.refusal?.code !== 'shift_ended') ?? same;
}
