import { notFound } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import type { Caller } from '../sessions/authenticate';
import { getSpot, lockPeopleThenSpots } from '../spots/queries';
import { addCant, listRequestsFor } from './queries';

export async function sayCant(tx: Tx, caller: Caller, spotId: string): Promise<void> {
  lockPeopleThenSpots(tx, [], [spotId]);
  const requests = await listRequestsFor(tx, await getSpot(tx, spotId));
  const requestIds = requests
    .filter(({ recipientIds }) => recipientIds.includes(caller.memberId))
    .map(({ id }) => id);
  if (requestIds.length === 0) throw new Refused(notFound('help request'));
  await addCant(tx, requestIds, caller.memberId);
}
