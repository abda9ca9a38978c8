import { type PublishBody, type PublishOutcome, sumOutcomes } from '@rigseat/domain/admin';

import type { Tx } from '../../db/transaction';
import { planStep, type Unsaved } from './planStep';
import { splitIntoSteps } from './step';

function append<Item>(lists: Map<string, Item[]>, key: string, item: Item): void {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

export async function previewPublication(tx: Tx, body: PublishBody): Promise<PublishOutcome> {
  const unsaved: Unsaved = { shifts: new Map(), spots: new Map() };
  const outcomes: PublishOutcome[] = [];

  for (const step of await splitIntoSteps(tx, body)) {
    const { newShifts, seated, outcome } = await planStep(tx, step, unsaved);
    for (const { spots, ...shift } of newShifts) append(unsaved.shifts, shift.stationId, shift);
    for (const { memberId, shift } of seated) append(unsaved.spots, memberId, shift);
    outcomes.push(outcome);
  }
  return sumOutcomes(outcomes);
}
