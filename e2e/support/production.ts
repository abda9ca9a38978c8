import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { copyDatabase, databaseUrl, dropDatabase } from '../../apps/server/dev/databases';
import { listenForMail } from '../../apps/server/test/listenForMail';
import { ROOT } from './build';
import { inboxOf } from './inbox';

export async function freePort() {
  const probe = createServer().listen(0);
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs the production build on an empty database and a real mail server, while `work` lasts. */
export async function withProduction(work) {
  const database = `rigseat_e2e_${process.pid}`;
  await copyDatabase(database, 'template0');
  const smtp = await listenForMail();
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl(database),
    SMTP_URL: smtp.url,
    MAIL_FROM: 'rigseat@example.org',
    SESSION_SECRET: randomUUID(),
    PUBLIC_URL: url,
    PORT: String(port),
  };

  const server = spawn(process.execPath, ['apps/server/dist/main.js'], {
    cwd: ROOT,
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(server, 'exit');
  try {
    await expect(() => fetch(`${url}/health`)).toPass({ timeout: 30_000, intervals: [100] });
    await work({ url, env, inbox: inboxOf(smtp.mails) });
  } finally {
    server.kill();
    await exited;
    await Promise.all([smtp.close(), dropDatabase(database)]);
  }
}
