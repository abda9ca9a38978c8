import { formatTime } from '../time/format';
import type { Instant } from '../time/instant';
import type { Reason } from './codes';

export function helpNotNeeded(): Reason {
  return { code: 'help_not_needed', message: 'Help can be requested only for a required spot' };
}

export function noRecipients(): Reason {
  return { code: 'no_recipients', message: 'No qualified members available' };
}

export function helpTooSoon(officerName: string, nextAt: Instant, zone: string): Reason {
  const message = `${officerName} already asked for help. The next request can go at ${formatTime(nextAt, zone)}.`;
  return { code: 'help_too_soon', message };
}
