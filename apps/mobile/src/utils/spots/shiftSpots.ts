import { type Instant, overlaps, type Shift, type Spot, type SpotSummary } from '@rigseat/domain';

/** A spot that also names its shift, so that a sheet can show it by itself. */
export type ShiftSpot = Spot & SpotSummary;

export type FilledSpot = ShiftSpot & { assigneeId: string; assigneeName: string };

export function spotsOf({ name, station, isHomeShift, spots }: Shift): ShiftSpot[] {
  return spots.map((spot) => ({ ...spot, shiftName: name, station, isHomeShift }));
}

export function isFilled(spot: ShiftSpot): spot is FilledSpot {
  return spot.assigneeId !== null;
}

/** What becomes of a spot when an officer takes its assignee off. */
export function describeOpening(spot: Spot, now: Instant): string {
  return now < spot.start
    ? 'The spot opens.'
    : 'The rest of the spot opens, and the hours worked stay theirs.';
}

/** What has become of an open spot: the part of its hours that is still open, or else the one that was taken. */
export function followSpot(seen: SpotSummary, shift: Shift): ShiftSpot | undefined {
  const spots = spotsOf(shift);
  const same = spots.find(({ id }) => id === seen.id);
  const stillOpen = spots.find(
    (part) => part.seatId === same?.seatId && overlaps(part, seen) && !isFilled(part),
  );
  return stillOpen ?? same;
}
