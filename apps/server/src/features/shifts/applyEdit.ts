import { addDays, daysBetween, type Hours, localDate, narrowedTo } from '@rigseat/domain';
import { hoursOn, refitPart, type ShiftEdit, wallHoursOf } from '@rigseat/domain/admin';

import { editSpots } from './editSpots';
import type { WholeShift } from './wholeShifts';

/** A later shift moves by as many days as the chosen one, and takes its wall-clock hours. */
function hoursAfter(shift: WholeShift, chosen: WholeShift, edit: ShiftEdit, zone: string): Hours {
  if (!edit.start && !edit.end) return shift;
  const chosenHours = narrowedTo(chosen, edit);
  if (shift.id === chosen.id) return chosenHours;

  const daysMoved = daysBetween(localDate(chosen.start, zone), localDate(chosenHours.start, zone));
  const date = addDays(localDate(shift.start, zone), daysMoved);
  return hoursOn(date, wallHoursOf(chosenHours, zone), zone);
}

/** A shift as it will be after the edit that was made to the chosen one, which may be itself. */
export function applyEdit(
  shift: WholeShift,
  chosen: WholeShift,
  edit: ShiftEdit,
  zone: string,
): WholeShift {
  const { name = shift.name, station = shift.station } = edit;
  const { start, end } = hoursAfter(shift, chosen, edit, zone);
  const parts = edit.spots ? editSpots(shift, chosen, edit.spots) : shift.spots;

  const spots = parts.flatMap((part) => {
    const hours = refitPart(part, shift, { start, end });
    return hours ? { ...part, ...hours, shiftName: name, station } : [];
  });
  return { ...shift, name, station, start, end, spots };
}
