import type { Reason } from './codes';
import { faultyField } from './general';

export function tooLateToWithdraw(): Reason {
  return { code: 'too_late_to_withdraw', message: 'This shift is yours until you give it away' };
}

export function markedOut(): Reason {
  return { code: 'marked_out', message: 'Marked out for these hours' };
}

export function overrideNeedsReason(): Reason {
  return faultyField('reason', 'Give a reason for passing the limit');
}
