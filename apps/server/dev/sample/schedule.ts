import { addDays, addTime, DAY, findRefusal, fromWallClock, type Hours } from '@rigseat/domain';

import type { Tx } from '../../src/db/transaction';
import { loadCandidates, type RosterCandidate } from '../../src/features/eligibility/candidates';
import { insertShift, type ShiftPlan } from '../builders';

const DAYS_BACK = 40;
const DAYS_AHEAD = 55;

const engineer = { label: 'Engineer', requiredQuals: ['engineer'], required: true };
const combined = {
  label: 'Firefighter + EMT',
  requiredQuals: ['firefighter', 'emt'],
  required: true,
};
const emt = { label: 'EMT', requiredQuals: ['emt'], required: true };
const medic = { label: 'Medic', requiredQuals: ['medic'], required: true };
const onCall = { label: 'On call', requiredQuals: [], required: false };

export function shiftsOn(date: string, zone: string): ShiftPlan[] {
  const evening = fromWallClock(date, '18:00', zone);
  const day = {
    name: 'Day',
    isHomeShift: false,
    start: fromWallClock(date, '06:00', zone),
    end: evening,
  };
  const night = {
    name: 'Night',
    isHomeShift: false,
    start: evening,
    end: fromWallClock(addDays(date, 1), '06:00', zone),
  };
  const stationOne = { station: 'Station 1', spots: [engineer, combined, emt, medic] };
  const stationTwo = { station: 'Station 2', spots: [engineer, combined] };
  const home = {
    name: 'Home Shift',
    isHomeShift: true,
    station: 'Station 1',
    spots: [onCall, onCall, onCall],
  };
  return [
    { ...day, ...stationOne },
    { ...day, ...stationTwo },
    { ...night, ...stationOne },
    { ...night, ...home },
  ];
}

/** The first in line who is eligible takes the spot and goes to the back. */
function takeTurn(
  tx: Tx,
  line: RosterCandidate[],
  hours: Hours,
  requiredQuals: string[],
): string | null {
  const spot = {
    ...hours,
    requiredQuals,
    id: '',
    shiftId: '',
    isHomeShift: false,
    assigneeId: null,
  };
  const question = { spot, rules: tx.department, now: hours.start, reader: 'other' } as const;
  const next = line.find((candidate) => !findRefusal({ ...question, candidate }));
  if (!next) return null;

  next.heldSpots.push({ ...spot, shiftName: '' });
  line.push(...line.splice(line.indexOf(next), 1));
  return next.id;
}

/** Mostly filled, with more gaps the further ahead it is. */
export async function addSchedule(tx: Tx, today: string): Promise<void> {
  const line = await loadCandidates(tx, { start: tx.now, end: addTime(tx.now, DAY) });
  let count = 0;

  for (let day = -DAYS_BACK; day <= DAYS_AHEAD; day += 1) {
    for (const shift of shiftsOn(addDays(today, day), tx.department.timezone)) {
      const spots = shift.spots.map((spot, position) => {
        count += 1;
        const isGap = day > 0 && count % (day < 25 ? 23 : 9) === 0;
        const isOpen = isGap || (shift.isHomeShift && position === 2);
        return {
          ...spot,
          assigneeId: isOpen ? null : takeTurn(tx, line, shift, spot.requiredQuals),
        };
      });
      await insertShift(tx, { ...shift, spots });
    }
  }
}
