import { groupBy, type Hours, isAwayDuring } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { listTimeAway } from './queries';

type AwayCheck = (memberId: string, hours: Hours) => boolean;

/** Reads these members' time away once, for any number of questions about it. */
export async function loadAwayCheck(tx: Tx, members: { id: string }[]): Promise<AwayCheck> {
  const rows = await listTimeAway(
    tx,
    members.map(({ id }) => id),
  );
  const byMember = groupBy(rows, ({ memberId }) => memberId);
  return (memberId, hours) =>
    byMember.get(memberId)?.some(({ away }) => isAwayDuring(away, hours, tx.department.timezone)) ??
    false;
}
