import type { Shift } from '@rigseat/domain';

export type ShiftFilter = { station: string | null; onlyTakeable: boolean };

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
