import { type Shift, soonestFirst, type SpotSummary } from '@rigseat/domain';

export type ShiftFilter = { station: string | null; onlyTakeable: boolean };

export type OwnSpot = SpotSummary & { date: string };

/** By the server's word: an open spot or a giveaway that it gave no reason against. */
function hasTakeableSpot(shift: Shift): boolean {
  return shift.spots.some((spot) =>
    spot.assigneeId === null ? spot.refusal === null : spot.offer?.refusal === null,
  );
}

export function filterShifts(shifts: Shift[], { station, onlyTakeable }: ShiftFilter): Shift[] {
  return shifts
    .filter((shift) => station === null || shift.station === station)
    .filter((shift) => !onlyTakeable || hasTakeableSpot(shift));
}

/** The member's spots on shifts that are not among those shown. */
export function leftOutOf(shown: Shift[], ownSpots: OwnSpot[]): OwnSpot[] {
  const shownIds = new Set(shown.map((shift) => shift.id));
  return ownSpots.filter((spot) => !shownIds.has(spot.shiftId));
}

/** A day's shifts by their start, and then in the order of the station list. */
export function shiftsOn(date: string, shifts: Shift[], stations: string[]): Shift[] {
  const placeOf = (shift: Shift) => stations.indexOf(shift.station);
  return shifts
    .filter((shift) => shift.date === date)
    .sort((a, b) => soonestFirst(a, b) || placeOf(a) - placeOf(b));
}
