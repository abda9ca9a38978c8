import { randomUUID } from 'node:crypto';

import { copyDatabase, databaseUrl, dropDatabase } from '../../apps/server/dev/databases';
import { listenForMail } from '../../apps/server/test/listenForMail';
import { START_ARGS } from '../../apps/server/test/productionBuild';
import { spawnServer } from '../../apps/server/test/serverProcess';
import { freePort } from './freePort';
import { inboxOf } from './inbox';

/** Runs the production build on an empty database and a real mail server, while `work` lasts. */
export async function withRigseat(work) {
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
    HOST: '127.0.0.1',
    PORT: String(port),
  };

  const server = spawnServer(START_ARGS, env);
  try {
    await server.listening();
    await work({ url, env, inbox: inboxOf(smtp.mails) });
  } finally {
    server.child.kill();
    if ((await server.exitCode) !== 0) console.error(server.output());
    await Promise.all([smtp.close(), dropDatabase(database)]);
  }
}
