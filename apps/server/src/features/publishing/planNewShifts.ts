import { randomUUID } from 'node:crypto';

import { groupBy } from '@rigseat/domain';
import { hoursOn, isSameShift, turnsBetween } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import type { NewShift } from '../shifts/queries';
import { asHeld, memberFor, seat, type Seating } from './seating';
import type { KnownShift } from './shiftQueries';
import type { Step } from './step';

export type PlannedShift = NewShift & KnownShift & { crewName: string | undefined };

export function planNewShifts(
  tx: Tx,
  { pattern, template, from, to, replaceCancelled }: Step,
  known: KnownShift[],
  seating: Seating,
): { newShifts: PlannedShift[]; alreadyThere: number; cancelled: number } {
  const knownByDay = groupBy(known, ({ day }) => day);
  const newShifts: PlannedShift[] = [];
  let alreadyThere = 0;
  let cancelled = 0;

  for (const { date, crew } of turnsBetween(pattern, from, to)) {
    const planned = {
      ...hoursOn(date, template, tx.department.timezone),
      id: randomUUID(),
      name: template.name,
      isHomeShift: template.isHomeShift,
      templateId: template.id,
      patternId: pattern.id,
      stationId: pattern.stationId,
      crewName: crew?.name,
      day: date,
      isCancelled: false,
    };
    if (planned.end <= tx.now) continue;

    const same = knownByDay.get(date)?.filter((other) => isSameShift(planned, other)) ?? [];
    if (same.some(({ isCancelled }) => !isCancelled)) {
      alreadyThere += 1;
    } else if (same.length > 0 && !replaceCancelled) {
      cancelled += 1;
    } else {
      const shift = asHeld(planned);
      const spots = template.spots.map(({ id, ...needs }) => {
        const member = memberFor(seating, crew, id);
        const isSeated = member && seat(tx, seating, member, { shift, needs });
        return { ...needs, assigneeId: isSeated ? member.id : null };
      });
      newShifts.push({ ...planned, spots });
    }
  }
  return { newShifts, alreadyThere, cancelled };
}
