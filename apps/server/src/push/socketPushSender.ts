import { LRUCache } from 'lru-cache';

import { groupBy, PUSH_EVENT, type PushMessage } from '@rigseat/domain';

import type { Services } from '../services';
import { keepSignedIn, type Phone, phonesOf, type SocketServer } from './phones';
import type { Push, PushSender } from './pushSender';

const MOST_REMEMBERED = 50_000;

/** A whole batch goes to the other processes as one message, and each serves its own phones. */
export function createSocketPushSender(
  io: SocketServer,
  services: Pick<Services, 'pool' | 'clock' | 'logger'>,
): PushSender {
  // A batch that one process missed is sent again to them all.
  const sent = new LRUCache<string, true>({ max: MOST_REMEMBERED });

  function tell(phone: Phone, message: PushMessage): void {
    if (message.kind === 'alert') {
      const key = `${phone.id} ${message.notice.id}`;
      if (sent.has(key)) return;
      sent.set(key, true);
    }
    phone.emit(PUSH_EVENT, message);
  }

  async function deliverHere(pushes: Push[]): Promise<void> {
    const byAccount = groupBy(pushes, ({ accountId }) => accountId);
    const phones = phonesOf(io).filter(({ data }) => byAccount.has(data.session.accountId));
    for (const phone of await keepSignedIn(services, phones)) {
      byAccount.get(phone.data.session.accountId)?.forEach(({ message }) => tell(phone, message));
    }
  }

  async function deliverElsewhere(pushes: Push[]): Promise<void> {
    // The adapter sends nothing that wants an answer until it has heard from another process.
    if ((await io.sockets.adapter.serverCount()) === 1) {
      io.serverSideEmit('deliver', pushes);
      return;
    }

    const answers = await io.serverSideEmitWithAck('deliverAndAnswer', pushes);
    if (answers.includes(false)) throw new Error('Another server process could not deliver a push');
  }

  async function receive(pushes: Push[]): Promise<boolean> {
    try {
      await deliverHere(pushes);
      return true;
    } catch (error) {
      services.logger.warn({ err: error }, 'A push from another server process was not delivered');
      return false;
    }
  }
  io.on('deliver', receive);
  io.on('deliverAndAnswer', async (pushes, answer) => answer(await receive(pushes)));

  return {
    async send(pushes) {
      await Promise.all([deliverElsewhere(pushes), deliverHere(pushes)]);
    },
  };
}
