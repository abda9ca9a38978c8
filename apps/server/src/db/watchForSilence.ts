import { Socket } from 'node:net';
import { setTimeout as wait } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';

const TICK_MS = 500;
const MOST_SILENT_TICKS = 6;

// Tick by tick, so that a pause of this process is not taken for the database's.
async function waitTicks(count: number): Promise<'silence'> {
  for (let tick = 0; tick < count; tick++) await wait(TICK_MS, null, { ref: false });
  return 'silence';
}

/**
 * A broken network closes no connection, and a query's own timeout could not tell it from a long
 * report. So this keeps asking the database for nothing, and hangs up on it when that gets no answer.
 * Returns pg's `stream` option, which makes the sockets to watch.
 */
export function watchForSilence(databaseUrl: string, logger: Logger): () => Socket {
  const sockets = new Set<Socket>();
  function stream(): Socket {
    const socket = new Socket();
    sockets.add(socket);
    return socket.on('close', () => sockets.delete(socket));
  }

  // An error is an answer too, and the requests that meet it will log it.
  const ignore = (): void => {};
  const line = new pg.Pool({
    connectionString: databaseUrl,
    max: 1,
    allowExitOnIdle: true,
    stream,
  });
  line.on('error', ignore);

  async function watch(): Promise<never> {
    for (;;) {
      await waitTicks(1);
      const answer = line.query('select').catch(ignore);
      // A socket that is opened later may have reached a database that has come back.
      const suspects = [...sockets];
      if ((await Promise.race([answer, waitTicks(MOST_SILENT_TICKS)])) !== 'silence') continue;

      logger.warn('The database has gone silent');
      for (const socket of suspects) socket.destroy();
    }
  }
  void watch();
  return stream;
}
