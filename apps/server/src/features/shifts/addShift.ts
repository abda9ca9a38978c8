import { randomUUID } from 'node:crypto';

import { groupBy, type Shift } from '@rigseat/domain';
import { findHoursRefusal, hoursOn, type NewShiftBody, wallHoursOf } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { recordHistory } from '../history/queries';
import { readShift } from '../schedule/readShift';
import type { Caller } from '../sessions/authenticate';
import { findOrAddStation } from '../stations/queries';
import { checkNeeds } from './checkNeeds';
import { insertShifts } from './queries';
import { describeShift, loadShift } from './wholeShifts';

export async function addShift(tx: Tx, caller: Caller, body: NewShiftBody): Promise<Shift> {
  const { timezone } = tx.department;
  const refusal = findHoursRefusal(body, timezone);
  if (refusal) throw new Refused(refusal);
  checkNeeds(tx, body.spots);

  const id = randomUUID();
  const station = await findOrAddStation(tx, body.station);
  const spots = body.spots.map(({ label, requiredQuals, required = !body.isHomeShift }) => ({
    label,
    requiredQuals,
    required,
  }));
  await insertShifts(tx, [{ ...body, id, stationId: station.id, spots }]);

  const shift = await readShift(tx, caller, id);
  recordHistory(tx, {
    actorId: caller.memberId,
    summary: `Added the shift ${describeShift(shift, timezone)}`,
  });
  return shift;
}

/** The copy has the same wall-clock hours, and every spot whole and open. */
export async function copyShift(
  tx: Tx,
  caller: Caller,
  shiftId: string,
  date: string,
): Promise<Shift> {
  const { timezone } = tx.department;
  const original = await loadShift(tx, shiftId);
  const seats = groupBy(original.spots, (spot) => spot.seatId);
  return addShift(tx, caller, {
    ...original,
    ...hoursOn(date, wallHoursOf(original, timezone), timezone),
    spots: [...seats.values()].map(([firstPart]) => firstPart),
  });
}
