import { countOf } from '../wording';
import type { Reason } from './codes';
import { faultyField } from './general';

export function clockInNotOpen(minutes: number): Reason {
  const message = `Clock-in opens ${countOf(minutes, 'minute')} before the shift`;
  return { code: 'clock_in_not_open', message };
}

export function notClockedIn(): Reason {
  return { code: 'not_clocked_in', message: 'Clock in before you file a report' };
}

export function reportTooLate(): Reason {
  return { code: 'report_too_late', message: 'Reports close 24 hours after the shift ends' };
}

export function reportExists(): Reason {
  return { code: 'report_exists', message: 'You have already filed a report for this shift' };
}

export function clockInTimeMissing(): Reason {
  return faultyField('clockInAt', 'Give a clock-in time');
}

export function clockInInTheFuture(): Reason {
  return faultyField('clockInAt', 'That time has not come yet');
}

export function clockInOutsideShift(): Reason {
  return faultyField('clockInAt', 'Give a time in the shift, or in the 12 hours before it');
}

export function endTimeTooLate(): Reason {
  return faultyField('endAt', 'Give a time within 24 hours of the shift’s end');
}
