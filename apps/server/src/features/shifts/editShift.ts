import { countOf, listOf, narrowedTo, overlaps, type Shift } from '@rigseat/domain';
import { findHoursRefusal, type ShiftEdit, type ShiftScope } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { reviewAssignments } from '../flags/reviewAssignments';
import { recordHistory } from '../history/queries';
import { readShift } from '../months/readShift';
import type { Caller } from '../sessions/authenticate';
import type { SpotRow } from '../spots/queries';
import { findOrAddStation } from '../stations/queries';
import { applyEdit } from './applyEdit';
import { emptySpots } from './cancelShift';
import { checkNeeds } from './checkNeeds';
import { cancelSpots, updateShifts } from './editQueries';
import { refuseDoubleBooking } from './refuseDoubleBooking';
import { refuseIfWorked } from './refuseIfWorked';
import { type SpotChange, tellThoseAffected } from './tellThoseAffected';
import { describeShift, idsInScope, lockShifts, pickShift, type WholeShift } from './wholeShifts';

export async function editShift(
  tx: Tx,
  caller: Caller,
  { shiftId, scope }: { shiftId: string; scope: ShiftScope },
  edit: ShiftEdit,
): Promise<Shift> {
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
  const displaced = changes.filter(({ before, after }) => !after || !overlaps(before, after));
  await refuseIfWorked(
    tx,
    displaced.map(({ before }) => before),
  );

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
  await recordHistory(tx, {
    actorId: caller.memberId,
    summary: summarize(chosen, edited, timezone),
  });
  return readShift(tx, caller, shiftId);
}

function pairSpots(shifts: WholeShift[], edited: WholeShift[]): SpotChange[] {
  const kept = new Map(edited.flatMap(({ spots }) => spots).map((spot) => [spot.id, spot]));
  return shifts
    .flatMap(({ spots }) => spots)
    .map((before) => ({ before, after: kept.get(before.id) }));
}

function withNewHours({ before, after }: SpotChange): SpotRow[] {
  return after && (after.start !== before.start || after.end !== before.end) ? [after] : [];
}

function summarize(chosen: WholeShift, edited: WholeShift[], zone: string): string {
  const describe = (shift: WholeShift): string =>
    `${describeShift(shift, zone)} (${listOf(shift.spots.map(({ label }) => label))})`;
  const later = edited.length > 1 ? `, and ${countOf(edited.length - 1, 'later shift')}` : '';
  return `Changed the shift ${describe(chosen)} to ${describe(pickShift(edited, chosen.id))}${later}`;
}
