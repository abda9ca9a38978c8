import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

export async function migrate(pool: Pool, folder: string, logger: Logger): Promise<void> {
  const client = await pool.connect();
  try {
    await runner({
      dbClient: client,
      dir: folder,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      // Several server processes may start together.
      advisoryLockMode: 'wait',
      logger,
    });
  } finally {
    client.release();
  }
  await runMigrations({ pgPool: pool });
}
