import { groupBy } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { listLines } from '../alerts/listLines';
import { sendAlerts } from '../alerts/sendAlerts';

/** A line for one member about one shift. Without a member, it goes to nobody. */
export type ShiftNews = { memberId: string | null; shiftId: string; line: string };

/** One alert a person, however many of their shifts it is about. */
export function sendShiftNews(
  tx: Tx,
  event: 'changed' | 'cancelled',
  news: ShiftNews[],
  reason?: string,
): void {
  const alerts = [...groupBy(news, ({ memberId }) => memberId)].flatMap(([memberId, own]) => {
    if (memberId === null) return [];
    const count = new Set(own.map(({ shiftId }) => shiftId)).size;
    const lines = listLines(own, ({ line }) => line);
    return {
      memberId,
      type: 'scheduleChange' as const,
      title: count === 1 ? `Your shift was ${event}` : `${count} of your shifts were ${event}`,
      body: reason ? `${lines}\n“${reason}”` : lines,
      shiftId: own[0].shiftId,
    };
  });
  sendAlerts(tx, alerts);
}
