import { randomUUID } from 'node:crypto';

import { LIMITS, scheduleChanged, wrongSpotCount } from '@rigseat/domain';
import type { EditedSpot, SpotNeeds } from '@rigseat/domain/admin';

import { Refused } from '../../refused';
import type { SpotRow } from '../spots/queries';
import { seatsOf, type WholeShift } from './wholeShifts';

/** Only what the admin changed, so that a later shift keeps a need that sets it apart. */
function changesTo(
  spot: SpotRow,
  { label, requiredQuals, required }: SpotNeeds,
): Partial<SpotNeeds> {
  return {
    ...(label !== spot.label && { label }),
    ...(requiredQuals.join() !== spot.requiredQuals.join() && { requiredQuals }),
    ...(required !== spot.required && { required }),
  };
}

/** The changes to each of the chosen shift's seats, or null for one that is to go. */
function changesBySeat(
  chosen: WholeShift,
  edited: EditedSpot[],
): Map<string, Partial<SpotNeeds> | null> {
  const hasUnknownId = edited.some(({ id }) => id && !chosen.spots.some((spot) => spot.id === id));
  if (hasUnknownId) throw new Refused(scheduleChanged());

  return new Map(
    [...seatsOf(chosen)].map(([name, parts]) => {
      const needs = edited.find(({ id }) => parts.some((part) => part.id === id));
      return [name, needs ? changesTo(parts[0], needs) : null];
    }),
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
    hasLiveTrade: false,
  };
}

/** A shift's spots after the edit that was made to the chosen shift. A seat that only it has stays. */
export function editSpots(shift: WholeShift, chosen: WholeShift, edited: EditedSpot[]): SpotRow[] {
  const seatChanges = changesBySeat(chosen, edited);
  const kept = [...seatsOf(shift)].flatMap(([name, parts]) => {
    const changes = seatChanges.get(name);
    return changes === null ? [] : parts.map((part) => ({ ...part, ...changes }));
  });

  const nextPosition = Math.max(...shift.spots.map(({ position }) => position)) + 1;
  const added = edited
    .filter(({ id }) => !id)
    .map((needs, index) => newSpot(shift, needs, nextPosition + index));

  const seatCount = new Set(kept.map(({ seatId }) => seatId)).size + added.length;
  if (seatCount === 0 || seatCount > LIMITS.spotsPerShift) {
    throw new Refused(wrongSpotCount(seatCount));
  }
  return [...kept, ...added];
}
