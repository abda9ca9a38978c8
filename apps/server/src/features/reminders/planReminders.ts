import { addTime, describeSpot, formatDay, formatTime, HOUR, type Instant } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import type { NewAlert } from '../alerts/queries';
import { listUnremindedSpots, type UnremindedSpot } from './queries';

type Reminder = {
  at: Instant;
  goesByPush: boolean;
  alert: NewAlert & { eventKey: string; shiftId: string };
};

/** The reminders that these members are still owed, whether or not they are due yet. */
export async function planReminders(tx: Tx, memberIds: string[]): Promise<Reminder[]> {
  const { timezone } = tx.department;
  const assignments = joinAdjacent(await listUnremindedSpots(tx, memberIds));
  return assignments
    .filter(({ start }) => start > tx.now)
    .map((spot) => ({
      at: addTime(spot.start, -spot.leadHours * HOUR),
      goesByPush: spot.reminderPush,
      alert: {
        memberId: spot.assigneeId,
        type: 'reminder',
        title: `Your shift starts ${formatDay(spot.start, timezone)} at ${formatTime(spot.start, timezone)}`,
        body: describeSpot(spot, timezone),
        shiftId: spot.shiftId,
        spotId: spot.id,
        start: spot.start,
        end: spot.end,
        eventKey: `reminder:${spot.assigneeId}:${spot.shiftId}:${spot.start}`,
      },
    }));
}

/** Parts of one seat that one member holds without a break are one assignment. */
function joinAdjacent(spots: UnremindedSpot[]): UnremindedSpot[] {
  const joined: UnremindedSpot[] = [];
  for (const spot of spots) {
    const last = joined.at(-1);
    const continuesLast =
      last?.end === spot.start &&
      last.seatId === spot.seatId &&
      last.assigneeId === spot.assigneeId;
    if (continuesLast) last.end = spot.end;
    else joined.push({ ...spot });
  }
  return joined;
}
