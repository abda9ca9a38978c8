import { countOf, formatMoment, groupBy, type Instant } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { sendAlerts } from '../alerts/sendAlerts';

/** How many shifts a member was put on, and the first of them. */
export type Placement = { memberId: string; count: number; shiftId: string; start: Instant };

export function sumByMember(placements: Placement[]): Placement[] {
  return [...groupBy(placements, ({ memberId }) => memberId).values()].map((own) => ({
    ...own.reduce((first, next) => (next.start < first.start ? next : first)),
    count: own.reduce((sum, { count }) => sum + count, 0),
  }));
}

export function announcePlacements(tx: Tx, placements: Placement[]): void {
  const { timezone } = tx.department;
  const alerts = sumByMember(placements).map(({ memberId, count, shiftId, start }) => ({
    memberId,
    type: 'scheduleChange' as const,
    title: `You have ${countOf(count, 'new shift')}`,
    body: `Your crew's schedule is published, starting ${formatMoment(start, timezone)}.`,
    shiftId,
  }));
  sendAlerts(tx, alerts);
}
