import { setTimeout as wait } from 'node:timers/promises';
import { io } from 'socket.io-client';

import { PUSH_EVENT, type PushMessage, type Sync } from '@rigseat/domain';

import { call } from './call';
import type { Department } from './departments';

/** The ids of the notices that were pushed to a phone, and of those that it fetched to catch up. */
export type Phone = { pushed: string[]; fetched: string[] };

async function connectPhone(url: string, token: string, departmentId: string): Promise<Phone> {
  const phone: Phone = { pushed: [], fetched: [] };

  // The app also catches up after each change of the schedule. Here that would hide a lost push.
  async function catchUp(): Promise<void> {
    const { body } = await call<Sync>(url, { token, departmentId, path: '/me/sync' });
    if (body) phone.fetched.push(...body.alerts.map(({ id }) => id));
    else await wait(1000).then(catchUp);
  }

  const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true });
  socket.on(PUSH_EVENT, (message: PushMessage) => {
    if (message.kind === 'alert') phone.pushed.push(message.notice.id);
    if (message.kind === 'connected') void catchUp();
  });
  await new Promise<void>((resolve) => socket.once('connect', resolve));
  return phone;
}

/** A phone for each member, by their id. */
export async function connectPhones(
  url: string,
  departments: Department[],
): Promise<Map<string, Phone>> {
  const phones = new Map<string, Phone>();
  for (const { departmentId, people } of departments) {
    for (const { id, token } of people)
      phones.set(id, await connectPhone(url, token, departmentId));
  }
  return phones;
}
