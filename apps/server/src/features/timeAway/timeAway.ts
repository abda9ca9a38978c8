import { isDeepStrictEqual } from 'node:util';

import {
  dayHasPassed,
  localDate,
  notFound,
  type TimeAway,
  type TimeAwayBody,
  type TimeAwayList,
  tooLarge,
} from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import type { Caller } from '../sessions/authenticate';
import { deleteTimeAway, insertTimeAway, listTimeAway } from './queries';

const MOST_ENTRIES = 50;

export async function readTimeAway(tx: Tx, caller: Caller): Promise<TimeAwayList> {
  const rows = await listTimeAway(tx, [caller.memberId]);
  return { timeAway: rows.map(({ away }) => away) };
}

export async function addTimeAway(tx: Tx, caller: Caller, body: TimeAwayBody): Promise<TimeAway> {
  const { timeAway } = await readTimeAway(tx, caller);
  const repeated = timeAway.find((away) => isDeepStrictEqual(away, { ...body, id: away.id }));
  if (repeated) return repeated;

  if (body.kind === 'dates' && body.lastDay < localDate(tx.now, tx.department.timezone)) {
    throw new Refused(dayHasPassed());
  }
  if (timeAway.length >= MOST_ENTRIES) {
    throw new Refused(tooLarge('Your time away', `${MOST_ENTRIES} entries`));
  }
  return insertTimeAway(tx, caller.memberId, body);
}

export async function removeTimeAway(tx: Tx, caller: Caller, id: string): Promise<void> {
  const wasFound = await deleteTimeAway(tx, caller.memberId, id);
  if (!wasFound) throw new Refused(notFound('time away'));
}
