import type { Express } from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { createHttpServer } from './http/createHttpServer';
import { startWorkers } from './jobs/worker';
import type { SocketServer } from './push/phones';
import { servePhones } from './push/servePhones';
import type { Services } from './services';

type Options = {
  app: Express;
  io: SocketServer;
  port: number;
  host?: string;
  runsJobs: boolean;
};

type RunningServer = {
  port: number;
  /** Takes no new work, finishes the requests and jobs that have begun, and leaves the database. */
  stop(): Promise<void>;
};

export async function startServer(
  services: Services,
  { app, io, port, host, runsJobs }: Options,
): Promise<RunningServer> {
  const http = createHttpServer(app);
  const stopping = new AbortController();
  servePhones(io.attach(http), services, stopping.signal);
  await once(http.listen({ port, host }), 'listening');
  const workers = runsJobs ? await startWorkers(services) : null;

  async function stop(): Promise<void> {
    stopping.abort();
    // A connection that is kept alive would otherwise hold the server open after its answer.
    http.prependListener('request', (_request, response) =>
      response.setHeader('Connection', 'close'),
    );
    const closeIdle = setInterval(() => http.closeIdleConnections(), 100);
    await Promise.all([io.close(), workers?.stop()]).finally(() => clearInterval(closeIdle));
    await services.pool.end();
  }
  return { port: (http.address() as AddressInfo).port, stop };
}
