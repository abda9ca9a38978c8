import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { prepared } from './preparedStatements';
import type { DB } from './tables';

export type Db = Kysely<DB>;

type Connection = { query(text: string, values: unknown[]): unknown; release(): void };

const plugins = [new CamelCasePlugin()];

/** Kysely calls `connect` for each statement or transaction. */
export function kyselyOver(connect: () => Promise<Connection>): Db {
  const dialect = new PostgresDialect({ pool: { connect } as PostgresPool });
  return new Kysely<DB>({ dialect, plugins });
}

export function connect(
  databaseUrl: string,
  logger: Logger,
  options: pg.PoolConfig = {},
): { db: Db; pool: pg.Pool } {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 20,
    pipeline: true,
    connectionTimeoutMillis: 3000,
    // A connection's prepared statements go with it, and pg would close it after ten seconds.
    idleTimeoutMillis: 120_000,
    ...options,
  });

  // Without listeners, a dropped connection would end the process.
  const warn = (error: Error): void => logger.warn(error, 'A database connection was lost');
  pool.on('error', warn);
  pool.on('connect', (client) => client.on('error', warn));

  const db = kyselyOver(async () => {
    const client = await pool.connect();
    return {
      query: (text, values) => client.query(prepared(text, values)),
      release: client.release,
    };
  });
  return { db, pool };
}
