import {
  contains,
  isWithin,
  narrowedTo,
  overlaps,
  type Part,
  partOutsideSpot,
  spotFilled,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { getSpot, type SpotRow } from '../spots/queries';
import { shiftHoursOf } from '../spots/shiftHoursOf';
import { listParts } from './queries';

/** The spot that has the hours asked for, and that spot as it would be with only those hours. */
export async function findPart(
  tx: Tx,
  spotId: string,
  part: Part,
): Promise<{ spot: SpotRow; wanted: SpotRow }> {
  const named = await getSpot(tx, spotId);
  const wanted = narrowedTo(named, part);
  if (wanted.start >= wanted.end) throw new Refused(partOutsideSpot());
  if (contains(named, wanted)) return { spot: named, wanted };

  // The seat may have been split since the caller looked, leaving their hours in another part.
  const parts = await listParts(tx, named);
  const spot = parts.find((each) => contains(each, wanted));
  if (spot) return { spot, wanted: narrowedTo(spot, wanted) };

  const isInShift = contains(shiftHoursOf(named), wanted);
  if (!isInShift) throw new Refused(partOutsideSpot());

  const lacksOnlyHoursGone = isWithin(named, tx.now) && named.end === wanted.end;
  if (lacksOnlyHoursGone) return { spot: named, wanted: named };

  const isPartlyTaken = parts.some((each) => each.assigneeId !== null && overlaps(each, wanted));
  throw new Refused(isPartlyTaken ? spotFilled() : partOutsideSpot());
}
