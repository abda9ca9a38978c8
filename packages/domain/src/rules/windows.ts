import type { Hours } from '../time/hours';
import { addTime, HOUR, type Instant, laterOf, MINUTE } from '../time/instant';

const UNDO_TIME = 5 * MINUTE;
export const REPORT_TIME = 24 * HOUR;
const CLOCK_SLACK = 5 * MINUTE;

export function isWithin(window: Hours, now: Instant): boolean {
  return window.start <= now && now < window.end;
}

export function clockInWindow(spot: Hours, clockInWindowMin: number): Hours {
  return { start: addTime(spot.start, -clockInWindowMin * MINUTE), end: spot.end };
}

export function reportDeadline(spot: Hours): Instant {
  return addTime(spot.end, REPORT_TIME);
}

/** What is wrong with a report's end time, or null. */
export function findEndTimeFault(
  endAt: Instant,
  duty: Hours & { clockedInAt: Instant },
  now: Instant,
): string | null {
  if (endAt <= duty.clockedInAt) return 'The end time must be after clock-in';
  const latest = laterOf(duty.end, addTime(now, CLOCK_SLACK));
  return endAt > latest ? 'The end time is past the shift’s end and has not come yet' : null;
}

/** Until when a member may leave their own spot: by undoing a sign-up, or before the cut-off. */
export function releaseDeadline(
  spot: Hours & { signedUpAt: Instant | null; clockedInAt: Instant | null },
  withdrawCutoffHours: number | null,
): Instant | null {
  if (spot.clockedInAt) return null;
  const undo = spot.signedUpAt && addTime(spot.signedUpAt, UNDO_TIME);
  if (withdrawCutoffHours === null) return undo;
  const cutoff = addTime(spot.start, -withdrawCutoffHours * HOUR);
  return undo ? laterOf(undo, cutoff) : cutoff;
}

export type DutyAction = 'clockIn' | 'fileReport';

/** The one thing that the assignee can do on duty now, or null. */
export function nextDutyAction(
  spot: Hours & { clockedInAt?: Instant | null; hasReport?: boolean },
  clockInWindowMin: number,
  now: Instant,
): DutyAction | null {
  if (spot.clockedInAt) return !spot.hasReport && now < reportDeadline(spot) ? 'fileReport' : null;
  return isWithin(clockInWindow(spot, clockInWindowMin), now) ? 'clockIn' : null;
}
