import { overlaps } from '@rigseat/domain';
import { byNumberedLabel, type Crew, turnsBetween } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { seatsOf, type WholeShift } from '../shifts/wholeShifts';
import type { AssigneeChange } from '../spots/changeAssignees';
import { asHeld, memberFor, seat, type Seating } from './seating';
import type { Step } from './step';

/** Offers crew members their spots on shifts published before, where those are open and whole. */
export function planOpenSpots(
  tx: Tx,
  { pattern, template, from, to }: Step,
  { oldShifts, publishedFor }: { oldShifts: WholeShift[]; publishedFor: Map<string, string> },
  seating: Seating,
): AssigneeChange[] {
  const crewOn = new Map<string | undefined, Crew | undefined>(
    turnsBetween(pattern, from, to).map(({ date, crew }) => [date, crew]),
  );
  const templateSpots = byNumberedLabel(template.spots, ({ label }) => label);

  const changes: AssigneeChange[] = [];
  for (const shift of oldShifts.filter(({ end }) => end > tx.now)) {
    const crew = crewOn.get(publishedFor.get(shift.id));
    const seats = seatsOf(shift);

    for (const [label, templateSpot] of templateSpots) {
      const member = memberFor(seating, crew, templateSpot.id);
      const [spot, secondPart] = seats.get(label) ?? [];
      if (!member || !spot || spot.assigneeId || secondPart) continue;

      const isOnShift = shift.spots.some(({ assigneeId }) => assigneeId === member.id);
      const isMarkedOut = member.markedOut.some((hours) => overlaps(hours, spot));
      if (isOnShift || isMarkedOut) continue;

      const isSeated = seat(tx, seating, member, { shift: asHeld(shift), needs: spot });
      if (isSeated) changes.push({ spot, memberId: member.id });
    }
  }
  return changes;
}
