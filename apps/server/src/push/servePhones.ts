import { PUSH_EVENT } from '@rigseat/domain';

import { authenticate } from '../features/sessions/authenticate';
import { Refused } from '../refused';
import { repeat } from '../repeat';
import type { Services } from '../services';
import { keepSignedIn, type Phone, phonesOf, type SocketServer } from './phones';
import { readVersions } from './queries';

const SCHEDULE_CHECK_MS = 250;
// A session is also checked before each message to its phone.
const SESSION_CHECK_MS = 5000;

/** Signs phones in, and keeps them up with their schedules and sessions until the signal aborts. */
export function servePhones(io: SocketServer, services: Services, signal: AbortSignal): void {
  io.use(async (phone, next) => {
    try {
      const { token } = phone.handshake.auth;
      const session = await authenticate(services, typeof token === 'string' ? token : '');
      phone.data = { session, versions: await readVersions(services.db, [session]) };
      next();
    } catch (error) {
      if (error instanceof Refused) return next(error);
      services.logger.warn({ err: error }, 'A phone could not be signed in');
      // A phone redials a broken line sooner than a refused one.
      phone.conn.close();
    }
  });
  io.on('connection', (phone) => phone.emit(PUSH_EVENT, { kind: 'connected' }));

  const onError = (err: unknown): void =>
    services.logger.warn({ err }, 'The connected phones could not be brought up to date');
  const every = (pauseMs: number) => ({ pauseMs, signal, onError });
  void repeat(() => announceChanges(services, phonesOf(io)), every(SCHEDULE_CHECK_MS));
  void repeat(() => keepSignedIn(services, phonesOf(io)), every(SESSION_CHECK_MS));
}

async function announceChanges(services: Services, phones: Phone[]): Promise<void> {
  if (phones.length === 0) return;
  const versions = await readVersions(
    services.db,
    phones.map(({ data }) => data.session),
  );

  const changesFor = ({ data }: Phone) =>
    data.session.memberships.flatMap(({ departmentId }) => {
      const version = versions.get(departmentId);
      return version && version !== data.versions.get(departmentId)
        ? { departmentId, version }
        : [];
    });

  const behind = phones.filter((phone) => changesFor(phone).length > 0);
  for (const phone of await keepSignedIn(services, behind)) {
    for (const { departmentId, version } of changesFor(phone)) {
      phone.data.versions.set(departmentId, version);
      phone.emit(PUSH_EVENT, { kind: 'scheduleChanged', departmentId });
    }
  }
}
