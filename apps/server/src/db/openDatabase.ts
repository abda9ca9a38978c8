import type { Logger } from 'pino';

import type { Services } from '../services';
import { checkAppRole } from './checkAppRole';
import { connect } from './connect';
import { migrate } from './migrate';
import { watchForSilence } from './watchForSilence';

/** Connects and migrates. Throws one sentence for the operator when the database does not answer. */
export async function openDatabase(
  databaseUrl: string,
  migrations: string,
  logger: Logger,
): Promise<Pick<Services, 'db' | 'pool'>> {
  const { db, pool } = connect(databaseUrl, logger, {
    stream: watchForSilence(databaseUrl, logger),
    // A firewall would drop the connections that only listen.
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    // A process that vanishes inside a transaction would otherwise keep its locks for hours.
    idle_in_transaction_session_timeout: 30_000,
  });
  try {
    await pool.query('select');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`PostgreSQL did not answer at DATABASE_URL (${message || code}).`, {
      cause: error,
    });
  }
  await migrate(pool, migrations, logger);
  await checkAppRole(pool);
  return { db, pool };
}
