import { spanOf } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { updateFlags } from '../flags/queries';
import { deletePart, listParts, type PartRow, type Seat, setSpotHours } from './queries';

// A part that a record points to keeps its own hours, or the record would change its meaning.
function belongTogether(earlier: PartRow, later: PartRow): boolean {
  if (earlier.assigneeId !== later.assigneeId || earlier.signedUpAt !== later.signedUpAt)
    return false;
  if (earlier.isTradedOrAskedFor || later.isTradedOrAskedFor || later.hasClockIn) return false;

  // Someone who is still at work stays on under the same clock-in.
  const staysOn = earlier.clockedInAt !== null && earlier.endedAt === null && !mustStay(later);
  return !earlier.hasClockIn || staysOn;
}

/** The spot that the seat is named after is its lock. */
function mustStay(part: PartRow): boolean {
  return part.id === part.seatId;
}

/** Undoes the splits of a locked seat that no longer set anything apart, and returns the parts left. */
export async function joinParts(tx: Tx, seat: Seat): Promise<PartRow[]> {
  const parts: PartRow[] = [];
  for (const part of await listParts(tx, seat)) {
    const last = parts.at(-1);
    if (last && belongTogether(last, part)) parts[parts.length - 1] = await join(tx, last, part);
    else parts.push(part);
  }
  return parts;
}

async function join(tx: Tx, earlier: PartRow, later: PartRow): Promise<PartRow> {
  const [kept, dropped] = mustStay(later) ? [later, earlier] : [earlier, later];
  const hours = spanOf(earlier, later);
  await deletePart(tx, dropped.id, kept.id);
  await setSpotHours(tx, kept.id, hours);

  const flag = kept.flag ?? dropped.flag;
  await updateFlags(tx, [{ id: kept.id, flag }]);
  return { ...kept, ...hours, flag };
}
