import { type Hours, restOf } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import type { SpotRow } from '../spots/queries';
import { insertPart, setSpotHours } from './queries';

/** A locked spot's hours outside `kept` become new parts with the same assignee. Returns those. */
export async function shrinkSpot(tx: Tx, spot: SpotRow, kept: Hours): Promise<SpotRow[]> {
  const newParts: SpotRow[] = [];
  for (const hours of restOf(spot, kept)) newParts.push(await insertPart(tx, spot, hours));
  if (newParts.length > 0) await setSpotHours(tx, spot.id, kept);
  return newParts;
}

/** Makes some hours of a locked spot a part of their own, and returns it. */
export async function splitOff(tx: Tx, spot: SpotRow, { start, end }: Hours): Promise<SpotRow> {
  // The first hours keep the spot's id, which the clock-in and the report point to.
  const [rest = spot] =
    spot.start < start ? await shrinkSpot(tx, spot, { start: spot.start, end: start }) : [];
  await shrinkSpot(tx, rest, { start, end });
  return { ...rest, start, end };
}
