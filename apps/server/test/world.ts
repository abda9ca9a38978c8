import { runOnce } from 'graphile-worker';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { copyDatabase, databaseUrl, dropDatabase } from '../dev/databases';
import { buildApp } from '../src/app';
import { connect } from '../src/db/connect';
import { workerOptions } from '../src/jobs/worker';
import { createLogger } from '../src/logger';
import type { Mail } from '../src/mail/mailer';
import type { Services } from '../src/services';
import { at } from './time';

const START = '2027-06-01 12:00';
const ERROR_LEVEL = 50;

export type World = Awaited<ReturnType<typeof startWorld>>;

/** The real app on a database of its own, with a clock that tests move and senders that record. */
export async function startWorld(template: string) {
  const database = `${template}_${randomBytes(4).toString('hex')}`;
  await copyDatabase(database, template);

  let now = at(START);
  const logs = [];
  const mails: Mail[] = [];
  const pushes = [];
  const logger = createLogger('info', { write: (line) => logs.push(JSON.parse(line)) });
  const services: Services = {
    ...connect(databaseUrl(database), logger),
    logger,
    clock: { now: () => now },
    mailer: { send: async (mail) => void mails.push(mail) },
    pushSender: { send: async (sent) => void pushes.push(...sent) },
    sessionSecret: randomBytes(32).toString('hex'),
    publicUrl: 'https://rigseat.example.org',
  };
  const server = buildApp(services).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    databaseUrl: databaseUrl(database),
    services,
    logs,
    mails,
    pushes,
    setTime(wallClock: string) {
      now = at(wallClock);
    },
    runJobs: () => runOnce(workerOptions(services)),
    /** An error that is logged and not taken fails the test. */
    takeLoggedErrors: () => logs.splice(0).filter(({ level }) => level >= ERROR_LEVEL),
    async reset() {
      await emptyTables(services.pool);
      now = at(START);
      for (const record of [logs, mails, pushes]) record.length = 0;
    },
    async stop() {
      server.close();
      server.closeAllConnections();
      await services.pool.end();
      await dropDatabase(database);
    },
  };
}

// In one statement, so that foreign keys are checked only when all the rows have gone.
async function emptyTables(pool) {
  const { rows } = await pool.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'migrations'",
  );
  const deletes = rows.map(({ tablename }) => `no_${tablename} as (delete from ${tablename})`);
  await pool.query(`with ${deletes.join(', ')} delete from graphile_worker._private_jobs`);
}
