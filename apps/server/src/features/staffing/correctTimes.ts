import {
  addTime,
  clockInInTheFuture,
  clockInOutsideShift,
  clockInTimeMissing,
  type CorrectionBody,
  endTimeTooLate,
  faultyField,
  findEndTimeFault,
  formatDay,
  formatTime,
  HOUR,
  type Instant,
  reportDeadline,
  type Shift,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import { saveClockIn } from '../duty/queries';
import { readShift } from '../schedule/readShift';
import type { Caller } from '../sessions/authenticate';
import type { SpotRow } from '../spots/queries';
import { lapseTradesOn } from '../trades/lapseTrades';
import { announceChange } from './announceChange';
import { lockHeldSpot } from './lockHeldSpot';

const EARLIEST_ARRIVAL = 12 * HOUR;

export async function correctTimes(
  tx: Tx,
  caller: Caller,
  spotId: string,
  correction: CorrectionBody,
): Promise<Shift> {
  const { clockInAt, endAt, reason } = correction;
  const spot = await lockHeldSpot(tx, spotId);
  const at = clockInAt ?? spot.clockedInAt;
  if (!at || (!clockInAt && !endAt)) throw new Refused(clockInTimeMissing());
  checkTimes(tx, spot, at, endAt ?? spot.endedAt);

  await lapseTradesOn(tx, [spot], `${spot.assigneeName} clocked in`);
  await saveClockIn(tx, { spotId, memberId: spot.assigneeId, at, correctedEndAt: endAt });
  const changes = [
    ...describeChange(tx, 'clock-in', spot.clockedInAt, clockInAt),
    ...describeChange(tx, 'end', spot.endedAt, endAt),
  ];
  announceChange(tx, caller, {
    memberId: spot.assigneeId,
    spot,
    summary: `Corrected ${spot.assigneeName}’s times`,
    title: 'Your times were corrected',
    details: [`${spot.shiftName} · ${spot.label}`, ...changes].join(', '),
    reason,
  });
  return readShift(tx, caller, spot.shiftId);
}

function checkTimes(tx: Tx, spot: SpotRow, clockedInAt: Instant, endAt: Instant | null): void {
  if (clockedInAt > tx.now) throw new Refused(clockInInTheFuture());
  if (clockedInAt < addTime(spot.start, -EARLIEST_ARRIVAL) || clockedInAt >= spot.end) {
    throw new Refused(clockInOutsideShift());
  }
  if (!endAt) return;

  const fault = findEndTimeFault(endAt, { ...spot, clockedInAt }, tx.now);
  if (fault) throw new Refused(faultyField('endAt', fault));
  if (endAt > reportDeadline(spot)) {
    throw new Refused(endTimeTooLate());
  }
}

function describeChange(
  tx: Tx,
  name: string,
  before: Instant | null,
  after: Instant | undefined,
): string[] {
  if (!after) return [];
  const { timezone } = tx.department;
  const spell = (time: Instant): string =>
    `${formatDay(time, timezone)} ${formatTime(time, timezone)}`;
  return [`${name} ${spell(after)} (was ${before ? spell(before) : 'not set'})`];
}
