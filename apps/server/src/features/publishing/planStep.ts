import type { HeldSpot } from '@rigseat/domain';
import { gatherKeptOff, type PublishOutcome } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { loadShifts } from '../shifts/wholeShifts';
import type { AssigneeChange } from '../spots/changeAssignees';
import { type PlannedShift, planNewShifts } from './planNewShifts';
import { planOpenSpots } from './planOpenSpots';
import { type Seated, startSeating } from './seating';
import { type KnownShift, listKnownShifts, listShiftsToFill } from './shiftQueries';
import type { Step } from './step';

/** What a preview's earlier steps would have saved: shifts by station, and spots by member. */
export type Unsaved = { shifts: Map<string, KnownShift[]>; spots: Map<string, HeldSpot[]> };

type StepPlan = {
  newShifts: PlannedShift[];
  filledOldSpots: AssigneeChange[];
  seated: Seated[];
  outcome: PublishOutcome;
};

/** Changes nothing. The preview and the publication both come from it, so they cannot differ. */
export async function planStep(
  tx: Tx,
  step: Step,
  unsaved: Unsaved = { shifts: new Map(), spots: new Map() },
): Promise<StepPlan> {
  const saved = await listKnownShifts(tx, step);
  const known = [...saved, ...(unsaved.shifts.get(step.pattern.stationId) ?? [])];
  const toFill = await listShiftsToFill(tx, step);
  const oldShifts = await loadShifts(tx, [...toFill.keys()]);

  const seating = await startSeating(tx, step, oldShifts, unsaved.spots);
  const filledOldSpots = planOpenSpots(tx, step, { oldShifts, publishedFor: toFill }, seating);
  const { newShifts, alreadyThere, cancelled } = planNewShifts(tx, step, known, seating);

  const newSpots = newShifts.flatMap(({ spots }) => spots);
  const outcome = {
    shifts: newShifts.length,
    filledSpots: seating.seated.length,
    gaps: newSpots.filter(({ required, assigneeId }) => required && !assigneeId).length,
    alreadyThere,
    cancelled,
    keptOff: gatherKeptOff(seating.keptOff),
  };
  return { newShifts, filledOldSpots, seated: seating.seated, outcome };
}
