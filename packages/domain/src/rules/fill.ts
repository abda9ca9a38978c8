import type { Shift, Spot } from '../api/shifts';
import { overlaps } from '../time/hours';

export type Fill = { filled: number; total: number; needsHelp: boolean };

/** Counts required seats, or all seats where none is required. A seat is filled when all its parts are. */
export function fillOf(spots: Pick<Spot, 'seatId' | 'required' | 'assigneeId'>[]): Fill {
  const required = spots.filter((spot) => spot.required);
  const counted = required.length > 0 ? required : spots;
  const open = counted.filter((spot) => spot.assigneeId === null);

  const total = new Set(counted.map((spot) => spot.seatId)).size;
  const unfilled = new Set(open.map((spot) => spot.seatId)).size;
  return { filled: total - unfilled, total, needsHelp: open.some((spot) => spot.required) };
}

/** The Home Shifts that overlap a station shift at its station. */
export function homeShiftsBeside(shift: Shift, shifts: Shift[]): Shift[] {
  if (shift.isHomeShift) return [];
  return shifts.filter(
    (other) => other.isHomeShift && other.station === shift.station && overlaps(other, shift),
  );
}
