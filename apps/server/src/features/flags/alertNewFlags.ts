import { type Candidate, countOf, describeSpot, groupBy } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { listLines } from '../alerts/listLines';
import type { NewAlert } from '../alerts/queries';
import { sendAlerts } from '../alerts/sendAlerts';
import { listOfficerIds } from '../members/queries';
import type { SpotRow } from '../spots/queries';

export type NewFlag = { spot: SpotRow; assignee: Candidate; flag: string; ownWords: string };

/** One alert a person, however many spots: officers hear of all of them, and members of their own. */
export async function alertNewFlags(tx: Tx, flags: NewFlag[]): Promise<void> {
  if (!flags[0]) return;
  const { timezone } = tx.department;
  const officerIds = await listOfficerIds(tx);

  const forOfficers = {
    type: 'scheduleChange' as const,
    title: `Assignee no longer eligible on ${countOf(flags.length, 'spot')}`,
    body: listLines(
      flags,
      ({ spot, assignee, flag }) =>
        `${assignee.displayName}, ${describeSpot(spot, timezone)}: ${flag}`,
    ),
    shiftId: flags[0].spot.shiftId,
  };
  const alerts: NewAlert[] = officerIds.map((memberId) => ({ ...forOfficers, memberId }));

  for (const [memberId, own] of groupBy(flags, ({ assignee }) => assignee.id)) {
    if (officerIds.includes(memberId)) continue;
    alerts.push({
      memberId,
      type: 'scheduleChange',
      title: `You are no longer eligible for ${countOf(own.length, 'shift')} that you hold`,
      body: listLines(own, ({ spot, ownWords }) => `${describeSpot(spot, timezone)}: ${ownWords}`),
      shiftId: own[0].spot.shiftId,
    });
  }
  sendAlerts(tx, alerts);
}
