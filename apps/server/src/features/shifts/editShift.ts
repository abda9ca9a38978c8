import {
  crewInThePast,
  formatMoment,
  narrowedTo,
  nothingToCarry,
  overlaps,
  type Shift,
} from '@rigseat/domain';
import { findHoursRefusal, type ShiftEdit, type ShiftScope } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { reviewAssignments } from '../flags/reviewAssignments';
import { describeChanges } from '../history/describeChanges';
import { recordHistory } from '../history/queries';
import { readShift } from '../schedule/readShift';
import type { Caller } from '../sessions/authenticate';
import type { SpotRow } from '../spots/queries';
import { findOrAddStation } from '../stations/queries';
import { applyEdit } from './applyEdit';
import { emptySpots } from './cancelShift';
import { checkNeeds } from './checkNeeds';
import { describeSeats } from './describeSeats';
import { cancelSpots, updateShifts } from './editQueries';
import { refuseDoubleBooking } from './refuseDoubleBooking';
import { refuseIfWorked } from './refuseIfWorked';
import { type SpotChange, tellThoseAffected } from './tellThoseAffected';
import {
  andLater,
  describeShift,
  idsInScope,
  lockShifts,
  pickShift,
  seatsOf,
  type WholeShift,
} from './wholeShifts';

const LABELS = { name: 'name', station: 'station', start: 'start', end: 'end', spots: 'spots' };

export async function editShift(
  tx: Tx,
  caller: Caller,
  { shiftId, scope }: { shiftId: string; scope: ShiftScope },
  edit: ShiftEdit,
): Promise<Shift> {
  if (scope === 'later' && Object.keys(edit).length === 0) throw new Refused(nothingToCarry());

  const { timezone } = tx.department;
  const station = edit.station ? await findOrAddStation(tx, edit.station) : undefined;
  const shifts = await lockShifts(tx, await idsInScope(tx, shiftId, scope));
  const chosen = pickShift(shifts, shiftId);
  const refusal = findHoursRefusal(narrowedTo(chosen, edit), timezone);
  if (refusal) throw new Refused(refusal);
  checkNeeds(tx, edit.spots);

  const edited = shifts.map((shift) =>
    applyEdit(shift, chosen, { ...edit, station: station?.name }, timezone),
  );
  const changes = pairSpots(shifts, edited);
  await keepThePast(tx, changes);

  const dropped = changes.filter(({ after }) => !after).map(({ before }) => before);
  await emptySpots(tx, dropped);
  await cancelSpots(tx, dropped);
  await updateShifts(tx, edited, station?.id ?? null);
  await refuseDoubleBooking(tx, changes.flatMap(withNewHours));

  await tellThoseAffected(tx, changes);
  await reviewAssignments(
    tx,
    changes.flatMap(({ before }) => before.assigneeId ?? []),
  );
  recordHistory(tx, {
    actorId: caller.memberId,
    summary: describeEdit(tx, chosen, edited),
  });
  return readShift(tx, caller, shiftId);
}

function pairSpots(shifts: WholeShift[], edited: WholeShift[]): SpotChange[] {
  const kept = new Map(edited.flatMap(({ spots }) => spots).map((spot) => [spot.id, spot]));
  return shifts
    .flatMap(({ spots }) => spots)
    .map((before) => ({ before, after: kept.get(before.id) }));
}

/** Worked hours stay where they are, and nobody is given hours that are over. */
async function keepThePast(tx: Tx, changes: SpotChange[]): Promise<void> {
  const displaced = changes.filter(({ before, after }) => !after || !overlaps(before, after));
  await refuseIfWorked(
    tx,
    displaced.map(({ before }) => before),
  );
  if (displaced.some(({ after }) => after?.assigneeId && after.end <= tx.now)) {
    throw new Refused(crewInThePast());
  }
}

function withNewHours({ before, after }: SpotChange): SpotRow[] {
  return after && (after.start !== before.start || after.end !== before.end) ? [after] : [];
}

function describeEdit(tx: Tx, chosen: WholeShift, edited: WholeShift[]): string {
  const { timezone } = tx.department;
  const inWords = (shift: WholeShift): Record<keyof typeof LABELS, string> => ({
    name: shift.name,
    station: shift.station,
    start: formatMoment(shift.start, timezone),
    end: formatMoment(shift.end, timezone),
    spots: describeSeats(
      tx,
      [...seatsOf(shift).values()].map(([firstPart]) => firstPart),
    ),
  });
  const changes = describeChanges(LABELS, inWords(chosen), inWords(pickShift(edited, chosen.id)));
  const subject = `Changed the shift ${describeShift(chosen, timezone)}${andLater(edited)}`;
  return changes ? `${subject}: ${changes}` : subject;
}
