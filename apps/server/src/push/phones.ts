import type { Server, Socket } from 'socket.io';

import { PUSH_EVENT, type PushMessage } from '@rigseat/domain';

import { isSignedIn } from '../features/sessions/authenticate';
import { listSessions, type Session } from '../features/sessions/queries';
import type { Services } from '../services';
import type { Push } from './pushSender';

type FromPhone = Record<string, never>;
type ToPhone = { [PUSH_EVENT](message: PushMessage): void };
type BetweenServers = {
  deliver(pushes: Push[]): void;
  deliverAndAnswer(pushes: Push[], answer: (wasDelivered: boolean) => void): void;
};
type PhoneData = {
  session: Session;
  /** The last schedule version that the phone was told of, by department. */
  versions: Map<string, string>;
};

export type SocketServer = Server<FromPhone, ToPhone, BetweenServers, PhoneData>;
export type Phone = Socket<FromPhone, ToPhone, BetweenServers, PhoneData>;

/** The phones that are connected to this process. */
export function phonesOf(io: SocketServer): Phone[] {
  return [...io.sockets.sockets.values()];
}

/** Reads these phones' sessions again, hangs up on those that have ended, and returns the rest. */
export async function keepSignedIn(
  { pool, clock }: Pick<Services, 'pool' | 'clock'>,
  phones: Phone[],
): Promise<Phone[]> {
  if (phones.length === 0) return [];
  const rows = await listSessions(
    pool,
    phones.map(({ data }) => data.session.id),
  );
  const sessions = new Map(rows.map((session) => [session.id, session]));
  const now = clock.now();

  for (const phone of phones) {
    const session = sessions.get(phone.data.session.id);
    if (session && isSignedIn(session, now)) {
      phone.data.session = session;
    } else {
      phone.emit(PUSH_EVENT, { kind: 'signedOut' });
      phone.disconnect(true);
    }
  }
  return phones.filter((phone) => phone.connected);
}
