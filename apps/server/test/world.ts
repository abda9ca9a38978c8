import { runOnce } from 'graphile-worker';
import { randomBytes } from 'node:crypto';

import { copyDatabase, databaseUrl, dropDatabase } from '../dev/databases';
import { buildApp } from '../src/app';
import { connect } from '../src/db/connect';
import { emptyOutbox } from '../src/features/alerts/queries';
import { enqueueJobs } from '../src/jobs/queries';
import { schedule } from '../src/jobs/schedule';
import { mailTasks, tasks } from '../src/jobs/tasks';
import { workerOptions } from '../src/jobs/worker';
import { createLogger } from '../src/logger';
import type { Mail } from '../src/mail/mailer';
import { createSocketPushSender } from '../src/push/socketPushSender';
import { createSocketServer } from '../src/push/socketServer';
import type { Services } from '../src/services';
import { startServer } from '../src/startServer';
import { emptyTables } from './tables';
import { at } from './time';

const START = '2027-06-01 12:00';
const ERROR_LEVEL = 50;

export type World = Awaited<ReturnType<typeof startWorld>>;

/** The real app on a database of its own, with a clock that tests move and senders that record. */
export async function startWorld(template: string) {
  const database = `${template}_${randomBytes(4).toString('hex')}`;
  await copyDatabase(database, template);

  let now = at(START);
  let isMailDown = false;
  const logs = [];
  const mails: Mail[] = [];
  const pushes = [];
  const logger = createLogger('info', { write: (line) => logs.push(JSON.parse(line)) });
  const core = { ...connect(databaseUrl(database), logger), logger, clock: { now: () => now } };
  const io = createSocketServer(core);
  const sockets = createSocketPushSender(io, core);
  const services: Services = {
    ...core,
    mailer: {
      async send(mail) {
        if (isMailDown) throw new Error('Mail is down');
        mails.push(mail);
      },
    },
    pushSender: {
      send(sent) {
        pushes.push(...sent);
        return sockets.send(sent);
      },
    },
    sessionSecret: randomBytes(32).toString('hex'),
    publicUrl: 'https://rigseat.example.org',
  };
  const app = buildApp(services);
  const server = await startServer(services, {
    app,
    io,
    port: 0,
    host: '127.0.0.1',
    runsJobs: false,
  });

  // Only when it batches does graphile-worker record each job's end before it returns.
  const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };
  const options = { ...workerOptions(services, { ...tasks, ...mailTasks }), preset };
  async function runJobs() {
    await runOnce(options);
    // Those jobs may have sent alerts too.
    await emptyOutbox(services.db);
    await runOnce(options);
  }

  return {
    url: `http://127.0.0.1:${server.port}`,
    databaseUrl: databaseUrl(database),
    services,
    logs,
    mails,
    pushes,
    setTime(wallClock: string) {
      now = at(wallClock);
    },
    runJobs,
    /** Runs everything on the schedule once, then the jobs that follow from it. */
    async runSweeps() {
      for (const task of Object.keys(schedule)) await enqueueJobs(services.db, task, [{}]);
      await runJobs();
    },
    /** Runs the jobs that failed, as if their back-off had passed. */
    async retryJobs() {
      await services.pool.query(
        'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())',
      );
      await runJobs();
    },
    /** A job that then fails logs an error, which the test has to take. */
    setMailDown(isDown: boolean) {
      isMailDown = isDown;
    },
    /** An error that is logged and not taken fails the test. */
    takeLoggedErrors: () => logs.splice(0).filter(({ level }) => level >= ERROR_LEVEL),
    async reset() {
      io.local.disconnectSockets(true);
      await emptyTables(services.pool);
      isMailDown = false;
      now = at(START);
      for (const record of [logs, mails, pushes]) record.length = 0;
    },
    async stop() {
      await server.stop();
      await dropDatabase(database);
    },
  };
}
