import { type AlertPage, notFound } from '@rigseat/domain';

import type { Tx } from '../../db/transaction';
import { Refused } from '../../refused';
import type { Caller } from '../sessions/authenticate';
import { countUnread, listAlerts, markRead } from './inboxQueries';

const PAGE_SIZE = 30;

export async function readInbox(tx: Tx, caller: Caller, cursor?: string): Promise<AlertPage> {
  const from = cursor ? Number(cursor) : Number.MAX_SAFE_INTEGER;
  const rows = await listAlerts(tx, caller.memberId, { from, limit: PAGE_SIZE + 1 });
  return {
    alerts: rows.slice(0, PAGE_SIZE).map(({ position, ...alert }) => alert),
    nextCursor: rows[PAGE_SIZE]?.position.toString() ?? null,
    unreadCount: await countUnread(tx, caller.memberId),
  };
}

export async function markOneRead(tx: Tx, caller: Caller, id: string): Promise<void> {
  const matched = await markRead(tx, caller.memberId, { id });
  if (matched === 0) throw new Refused(notFound('alert'));
}

export async function markAllRead(tx: Tx, caller: Caller): Promise<void> {
  await markRead(tx, caller.memberId, { read: false });
}
