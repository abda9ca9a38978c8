import cors from 'cors';
import express from 'express';

import { buildApp } from '../src/app';
import { systemClock } from '../src/clock';
import { connect } from '../src/db/connect';
import { createLogger } from '../src/logger';
import type { Services } from '../src/services';
import { databaseUrl, prepareDatabase } from './databases';
import { printingMailer } from './printingMailer';
import { loadSample } from './sample/loadSample';
import { LOGINS, PASSWORD } from './sample/logins';

const {
  PORT = '4000',
  DEV_DATABASE = 'rigseat_dev',
  PUBLIC_URL = 'http://localhost:5173',
} = process.env;

await prepareDatabase(DEV_DATABASE);
const logger = createLogger('warn');
const services: Services = {
  ...connect(databaseUrl(DEV_DATABASE), logger),
  logger,
  clock: systemClock,
  mailer: printingMailer,
  pushSender: { send: async (pushes) => console.log(pushes) },
  sessionSecret: 'this secret signs dev sessions only',
  publicUrl: PUBLIC_URL,
};
await loadSample(services);

// The preview is a page from another port, and needs the Date header to set its clock.
const allowPreview = cors({ exposedHeaders: ['Date'], maxAge: 3600 });
express().use(allowPreview, buildApp(services)).listen(Number(PORT));

console.log(`
Server          http://localhost:${PORT}
Phone preview   http://localhost:5174
Website         ${PUBLIC_URL}/web/
Metro           http://localhost:8081

Test logins, all with the password "${PASSWORD}":`);
for (const { email, note } of Object.values(LOGINS)) console.log(`  ${email.padEnd(18)}${note}`);
