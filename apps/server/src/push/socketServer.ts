import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { Server } from 'socket.io';

import { PUSH_EVENT } from '@rigseat/domain';

import type { Services } from '../services';
import type { SocketServer } from './phones';

/** A socket.io server that reaches the other server processes through PostgreSQL. */
export function createSocketServer({
  pool,
  logger,
}: Pick<Services, 'pool' | 'logger'>): SocketServer {
  // A phone sends nothing but its token. Long polling would tie each phone to one process.
  const io: SocketServer = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 16_384,
  });
  const warn = (error: Error): void =>
    logger.warn(error, 'The other server processes are out of reach');
  let dials = 0;

  // Outside the pool, because the adapter never gives back a listening connection that was cut.
  async function connect(): Promise<pg.PoolClient> {
    const isRedial = dials++ > 0;
    const client = new pg.Client(pool.options).on('error', warn);
    await client.connect();
    // Pushes may have passed while nobody listened. Once the adapter listens again, the phones catch up.
    client.once('drain', () => isRedial && io.local.emit(PUSH_EVENT, { kind: 'connected' }));
    return Object.assign(client, { release: () => void client.end() });
  }

  io.adapter(
    createAdapter({ connect, query: pool.query.bind(pool) } as pg.Pool, { errorHandler: warn }),
  );
  return io;
}
