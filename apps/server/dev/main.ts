import cors from 'cors';
import express from 'express';
import { runOnce } from 'graphile-worker';

import { buildApp } from '../src/app';
import { systemClock } from '../src/clock';
import { connect } from '../src/db/connect';
import { mailAlerts } from '../src/features/alerts/deliver';
import { emptyOutbox } from '../src/features/alerts/queries';
import { workerOptions } from '../src/jobs/worker';
import { createLogger } from '../src/logger';
import { createSocketPushSender } from '../src/push/socketPushSender';
import { createSocketServer } from '../src/push/socketServer';
import type { Services } from '../src/services';
import { startServer } from '../src/startServer';
import { databaseUrl, prepareDatabase } from './databases';
import { printingMailer } from './printingMailer';
import { loadSample } from './sample/loadSample';
import { LOGINS, PASSWORD } from './sample/logins';

const {
  PORT = '4000',
  DEV_DATABASE = 'rigseat_dev',
  PREVIEW_PORT = '5174',
  WEB_PORT = '5173',
  PUBLIC_URL = `http://localhost:${WEB_PORT}`,
} = process.env;

await prepareDatabase(DEV_DATABASE);
const logger = createLogger('warn');
const core = { ...connect(databaseUrl(DEV_DATABASE), logger), logger, clock: systemClock };
const io = createSocketServer(core);
const services: Services = {
  ...core,
  mailer: printingMailer,
  pushSender: createSocketPushSender(io, core),
  sessionSecret: 'this secret signs dev sessions only',
  publicUrl: PUBLIC_URL,
};
await loadSample(services);

// The mail that loading the sample causes would push the logins off the screen.
await emptyOutbox(services.db);
await runOnce(workerOptions({ ...services, mailer: { send: async () => {} } }, { mailAlerts }));

// The preview is a page from another port, which may read only the headers named here.
const allowPreview = cors({ exposedHeaders: ['Date', 'ETag'], maxAge: 3600 });
const app = express().use(allowPreview, buildApp(services));
await startServer(services, { app, io, port: Number(PORT), runsJobs: true });

console.log(`
Server          http://localhost:${PORT}
Phone preview   http://localhost:${PREVIEW_PORT}
Website         ${PUBLIC_URL}/web/
Metro           http://localhost:8081

Test logins, all with the password "${PASSWORD}":`);
for (const { email, note } of Object.values(LOGINS)) console.log(`  ${email.padEnd(18)}${note}`);
