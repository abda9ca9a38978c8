import { fileURLToPath } from 'node:url';
import { destination } from 'pino';

import { buildApp } from './app';
import { systemClock } from './clock';
import { openDatabase } from './db/openDatabase';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/smtpMailer';
import { createSocketPushSender } from './push/socketPushSender';
import { createSocketServer } from './push/socketServer';
import type { Services } from './services';
import { readSettings } from './settings';
import { startServer } from './startServer';

const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));
const WEBSITE = fileURLToPath(new URL('../../web/dist', import.meta.url));
const LONGEST_STOP_MS = 25_000;
// pino writes out the last batch when the process exits.
const LOG_IN_BATCHES = { sync: false, minLength: 4096, periodicFlush: 100 };

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const { databaseUrl, sessionSecret, publicUrl, trustProxy, host, port } = settings;
  const logger = createLogger('info', destination(LOG_IN_BATCHES));
  const core = {
    ...(await openDatabase(databaseUrl, MIGRATIONS, logger)),
    logger,
    clock: systemClock,
  };
  const io = createSocketServer(core);
  const services: Services = {
    ...core,
    mailer: createSmtpMailer(settings),
    pushSender: createSocketPushSender(io, core),
    sessionSecret,
    publicUrl,
    trustProxy,
  };

  const askedToStop = new Promise((resolve) =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  const app = buildApp(services, WEBSITE);
  const server = await startServer(services, { app, io, host, port, runsJobs: true });
  logger.info(`Rigseat is listening on port ${server.port}`);

  await askedToStop;
  logger.info('Rigseat is finishing what it has begun');
  setTimeout(() => fail(new Error('Rigseat could not finish its work in time.')), LONGEST_STOP_MS);
  await server.stop();
}

function fail(error: Error): never {
  console.error(error.message);
  process.exit(1);
}

await serve().catch(fail);
process.exit(0);
