import {
  countOf,
  formatDay,
  formatHours,
  groupBy,
  type Hours,
  notFound,
  scheduleChanged,
} from '@rigseat/domain';
import { byNumberedLabel, type ShiftScope } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { listSpotsOfShifts, lockPeopleThenSpots, type SpotRow } from '../spots/queries';
import { listLaterShifts } from './editQueries';

export type WholeShift = Hours & {
  id: string;
  name: string;
  station: string;
  isHomeShift: boolean;
  spots: SpotRow[];
};

export async function loadShifts(tx: Tx, shiftIds: string[]): Promise<WholeShift[]> {
  const spotsByShift = groupBy(await listSpotsOfShifts(tx, shiftIds), (spot) => spot.shiftId);
  return [...spotsByShift].map(([id, spots]) => {
    const { shiftName: name, shiftStart: start, shiftEnd: end, station, isHomeShift } = spots[0];
    return { id, name, start, end, station, isHomeShift, spots };
  });
}

export async function loadShift(tx: Tx, shiftId: string): Promise<WholeShift> {
  return pickShift(await loadShifts(tx, [shiftId]), shiftId);
}

/** Locks the shifts' assignees and seats, and reads the shifts as they are then. */
export async function lockShifts(tx: Tx, shiftIds: string[]): Promise<WholeShift[]> {
  const seen = await listSpotsOfShifts(tx, shiftIds);
  const people = new Set([null, ...seen.map((spot) => spot.assigneeId)]);
  const seats = new Set(seen.map((spot) => spot.seatId));
  lockPeopleThenSpots(tx, [...people], [...seats]);

  // Whoever joined during the wait is not locked, and no person may be locked after a spot.
  const shifts = await loadShifts(tx, shiftIds);
  const isAllLocked = shifts
    .flatMap(({ spots }) => spots)
    .every((spot) => people.has(spot.assigneeId) && seats.has(spot.seatId));
  if (!isAllLocked) throw new Refused(scheduleChanged());
  return shifts;
}

export async function idsInScope(tx: Tx, shiftId: string, scope: ShiftScope): Promise<string[]> {
  const later = scope === 'later' ? await listLaterShifts(tx, shiftId) : [];
  return [shiftId, ...later.map(({ id }) => id)];
}

export function pickShift(shifts: WholeShift[], shiftId: string): WholeShift {
  const shift = shifts.find(({ id }) => id === shiftId);
  if (!shift) throw new Refused(notFound('shift'));
  return shift;
}

/** The parts of each seat, by its numbered label. */
export function seatsOf(shift: WholeShift): Map<string, [SpotRow, ...SpotRow[]]> {
  const seats = groupBy(shift.spots, (spot) => spot.seatId);
  return byNumberedLabel([...seats.values()], ([part]) => part.label);
}

/** "Thu, Jan 14, Night · Station 1, 18:00 – 06:00" */
export function describeShift(shift: Omit<WholeShift, 'spots'>, zone: string): string {
  return `${formatDay(shift.start, zone)}, ${shift.name} · ${shift.station}, ${formatHours(shift, zone)}`;
}

/** ", and 3 later shifts", or nothing for a shift by itself. */
export function andLater(shifts: WholeShift[]): string {
  return shifts.length > 1 ? `, and ${countOf(shifts.length - 1, 'later shift')}` : '';
}
