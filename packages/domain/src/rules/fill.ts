import type { Shift, Spot } from '../api/shifts';
import { overlaps } from '../time/hours';

type CountedSpot = Pick<Spot, 'seatId' | 'required' | 'assigneeId' | 'start' | 'refusal'>;

export type Fill = { filled: number; total: number; needsHelp: boolean };

/** Counts required seats, or all seats where none is required. A seat is filled when all its parts are. */
export function fillOf(spots: CountedSpot[]): Fill {
  const required = spots.filter((spot) => spot.required);
  const counted = required.length > 0 ? required : spots;
  const open = counted.filter((spot) => spot.assigneeId === null);

  const total = new Set(counted.map((spot) => spot.seatId)).size;
  const unfilled = new Set(open.map((spot) => spot.seatId)).size;
  const needsHelp = open.some((spot) => spot.required && !isBygonePart(spot, spots));
  return { filled: total - unfilled, total, needsHelp };
}

/** Hours that went unfilled before someone took the seat over. No help can fill them now. */
function isBygonePart(part: CountedSpot, spots: CountedSpot[]): boolean {
  const hasEnded = part.refusal?.code === 'shift_ended';
  return (
    hasEnded && spots.some((other) => other.seatId === part.seatId && other.start > part.start)
  );
}

/** The Home Shifts that overlap a station shift at its station. */
export function homeShiftsBeside(shift: Shift, shifts: Shift[]): Shift[] {
  if (shift.isHomeShift) return [];
  return shifts.filter(
    (other) => other.isHomeShift && other.station === shift.station && overlaps(other, shift),
  );
}
