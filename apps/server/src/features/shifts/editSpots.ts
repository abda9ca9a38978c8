import { randomUUID } from 'node:crypto';

import { faultyField, LIMITS, scheduleChanged } from '@rigseat/domain';
import type { EditedSpot, SpotNeeds } from '@rigseat/domain/admin';

import { Refused } from '../../refused';
import type { SpotRow } from '../spots/queries';
import { seatsOf, type WholeShift } from './wholeShifts';

/** The new needs of each of the chosen shift's seats, or null for one that is to go. */
function needsBySeat(chosen: WholeShift, edited: EditedSpot[]): Map<string, SpotNeeds | null> {
  const hasUnknownId = edited.some(({ id }) => id && !chosen.spots.some((spot) => spot.id === id));
  if (hasUnknownId) throw new Refused(scheduleChanged());

  return new Map(
    [...seatsOf(chosen)].map(([name, parts]) => [
      name,
      edited.find(({ id }) => parts.some((part) => part.id === id)) ?? null,
    ]),
  );
}

function newSpot(shift: WholeShift, needs: SpotNeeds, position: number): SpotRow {
  const id = randomUUID();
  const { start, end, station, isHomeShift } = shift;
  return {
    ...needs,
    id,
    seatId: id,
    position,
    start,
    end,
    station,
    isHomeShift,
    shiftId: shift.id,
    shiftName: shift.name,
    shiftStart: start,
    shiftEnd: end,
    assigneeId: null,
    assigneeName: null,
    signedUpAt: null,
    flag: null,
    clockedInAt: null,
    endedAt: null,
    hasReport: false,
  };
}

/** A shift's spots after the edit that was made to the chosen shift. A seat that only it has stays. */
export function editSpots(shift: WholeShift, chosen: WholeShift, edited: EditedSpot[]): SpotRow[] {
  const newNeeds = needsBySeat(chosen, edited);
  const kept = [...seatsOf(shift)].flatMap(([name, parts]) => {
    const needs = newNeeds.get(name);
    return needs === null ? [] : parts.map((part) => ({ ...part, ...needs, id: part.id }));
  });

  const nextPosition = Math.max(...shift.spots.map(({ position }) => position)) + 1;
  const added = edited
    .filter(({ id }) => !id)
    .map((needs, index) => newSpot(shift, needs, nextPosition + index));

  const seatCount = new Set(kept.map(({ seatId }) => seatId)).size + added.length;
  if (seatCount === 0 || seatCount > LIMITS.spotsPerShift) {
    const message = `This would leave a later shift with ${seatCount} spots; it can have 1 to ${LIMITS.spotsPerShift}`;
    throw new Refused(faultyField('spots', message));
  }
  return [...kept, ...added];
}
