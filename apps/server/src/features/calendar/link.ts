import { randomBytes } from 'node:crypto';

import type { CalendarLink } from '@rigseat/domain';

import type { Services } from '../../services';
import { findLink, insertLink } from './queries';

export const FEED_PATH = '/calendar.ics';

export async function readLink(
  { db, publicUrl }: Services,
  accountId: string,
): Promise<CalendarLink> {
  const link = await findLink(db, 'accountId', accountId);
  // The token goes in the query, which the request log leaves out.
  return { url: link ? `${publicUrl}${FEED_PATH}?token=${link.token}` : null };
}

export async function createLink(services: Services, accountId: string): Promise<CalendarLink> {
  await insertLink(services.db, { accountId, token: randomBytes(32).toString('base64url') });
  return readLink(services, accountId);
}
