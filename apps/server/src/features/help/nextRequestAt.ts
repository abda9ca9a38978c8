import { addTime, type Instant, MINUTE } from '@rigseat/domain';

import type { RequestRow } from './queries';

const WAIT = 30 * MINUTE;

/** Null when a request may be sent now. */
export function nextRequestAt(last: RequestRow | undefined, now: Instant): Instant | null {
  const next = last && addTime(last.sentAt, WAIT);
  return next && now < next ? next : null;
}
