import { homeShiftsBeside, notFound, type Shift, type ShiftDetail } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import type { RosterCandidate } from '../eligibility/candidates';
import type { Caller } from '../sessions/authenticate';
import { listSpotsDuring, listSpotsOfShifts } from '../spots/queries';
import { presentShifts } from './presentShifts';
import { withTrades } from './scheduleRows';

/** `known` spares a look-up. It is the caller as they are now, through all the shift's hours. */
export async function readShift(
  tx: Tx,
  caller: Caller,
  shiftId: string,
  known?: RosterCandidate,
): Promise<Shift> {
  const spots = await listSpotsOfShifts(tx, [shiftId]);
  const [shift] = await presentShifts(tx, caller, await withTrades(tx, spots), known);
  if (!shift) throw new Refused(notFound('shift'));
  return shift;
}

export async function readShiftDetail(
  tx: Tx,
  caller: Caller,
  shiftId: string,
): Promise<ShiftDetail> {
  const shift = await readShift(tx, caller, shiftId);
  const nearbySpots = await listSpotsDuring(tx, shift, shift.station);
  const homeSpots = nearbySpots.filter((spot) => spot.isHomeShift);
  const homeShifts = await presentShifts(tx, caller, await withTrades(tx, homeSpots));
  return { ...shift, homeShifts: homeShiftsBeside(shift, homeShifts) };
}
