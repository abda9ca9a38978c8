import type { Tx } from '../../db/transaction';
import { type AssigneeChange, changeAssignees } from '../spots/changeAssignees';
import type { Exchange } from './parties';

export async function handOver(tx: Tx, exchange: Exchange): Promise<void> {
  const changes: AssigneeChange[] = [{ spot: exchange.spot, memberId: exchange.toMemberId }];
  if (exchange.returnSpot)
    changes.push({ spot: exchange.returnSpot, memberId: exchange.fromMemberId });
  await changeAssignees(tx, changes);
}
