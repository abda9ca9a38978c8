import {
  type DoubleBooking,
  groupBy,
  isFree,
  leaving,
  localDate,
  spanOf,
  wouldDoubleBook,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { loadCandidates } from '../eligibility/candidates';
import type { SpotRow } from '../spots/queries';

/**
 * For spots whose new hours are saved but not committed. It names each person's first clash, and
 * asks about overlap alone, since an earlier check that fails would hide it.
 */
export async function refuseDoubleBooking(tx: Tx, spots: SpotRow[]): Promise<void> {
  if (!spots[0]) return;
  const { department: rules, now } = tx;
  const spotsOf = groupBy(spots, (spot) => spot.assigneeId);
  const assigneeIds = [...spotsOf.keys()].filter((id) => id !== null);

  const bookings: DoubleBooking[] = [];
  for (const assignee of await loadCandidates(tx, spots.reduce(spanOf, spots[0]), assigneeIds)) {
    for (const spot of spotsOf.get(assignee.id) ?? []) {
      const candidate = leaving(assignee, spot.id);
      const clash = isFree({ candidate, spot, rules, now, reader: 'other' });
      if (!clash) continue;

      const date = localDate(spot.start, rules.timezone);
      bookings.push({ name: assignee.displayName, date, clash });
      break;
    }
  }
  if (bookings.length > 0) throw new Refused(wouldDoubleBook(bookings));
}
