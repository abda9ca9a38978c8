import { spanOf } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { deletePart, listParts, type PartRow, type Seat, setSpotHours } from './queries';

// A part that a record points to keeps its own hours, or the record would change its meaning.
function belongTogether(a: PartRow, b: PartRow): boolean {
  return (
    a.assigneeId === b.assigneeId && a.signedUpAt === b.signedUpAt && !a.hasRecord && !b.hasRecord
  );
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
  // The spot that the seat is named after is its lock, so it must stay.
  const [kept, dropped] = later.id === later.seatId ? [later, earlier] : [earlier, later];
  const hours = spanOf(earlier, later);
  await deletePart(tx, dropped.id, kept.id);
  await setSpotHours(tx, kept.id, hours);
  return { ...kept, ...hours };
}
