import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import pg from 'pg';

import { connect } from '../src/db/connect';
import { migrate } from '../src/db/migrate';
import { createLogger } from '../src/logger';

const envFile = new URL('../../../.env', import.meta.url);
if (existsSync(envFile)) process.loadEnvFile(envFile);

const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));

// Dev and tests make databases of their own on this server, and leave the named one alone.
const serverUrl =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@localhost/postgres`;

export function databaseUrl(name: string): string {
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function onServer(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: serverUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    console.error(
      `PostgreSQL did not answer (${error.message || error.code}): start it, or set DATABASE_URL to its address.`,
    );
    process.exit(1);
  });
  return client.query(statement, values).finally(() => client.end());
}

export async function copyDatabase(name: string, template: string): Promise<void> {
  await onServer(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)}`,
  );
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(name: string): Promise<void> {
  const found = await onServer('select from pg_database where datname = $1', [name]);
  if (found.rowCount === 0) {
    await onServer(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }

  const logger = createLogger('warn');
  const { pool } = connect(databaseUrl(name), logger);
  await migrate(pool, MIGRATIONS, logger).finally(() => pool.end());
}

export async function dropDatabase(name: string): Promise<void> {
  await onServer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
