import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { remember, toInstant } from '@rigseat/domain';

import { withPreparedStatements } from './preparedStatements';
import type { DB } from './tables';

export type Db = Kysely<DB>;

const { builtins } = pg.types;
const types = new pg.TypeOverrides();
types.setTypeParser(
  builtins.TIMESTAMPTZ,
  remember((text: string) => toInstant(text)),
);
// Left to itself, pg turns a date into local midnight, which can move an expiry by a day.
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

export function connect(
  databaseUrl: string,
  logger: Logger,
  options: pg.PoolConfig = {},
): { db: Db; pool: pg.Pool } {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 20,
    connectionTimeoutMillis: 3000,
    // A connection's prepared statements go with it, and pg would close it after ten seconds.
    idleTimeoutMillis: 120_000,
    ...options,
  });

  // Without listeners, a dropped connection would end the process.
  const warn = (error: Error): void => logger.warn(error, 'A database connection was lost');
  pool.on('error', warn);
  pool.on('connect', (client) => client.on('error', warn));

  const db = new Kysely<DB>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool, types) }),
    plugins: [new CamelCasePlugin()],
  });
  return { db, pool };
}
