import pg from 'pg';
import { expect } from 'vitest';

import { world } from './currentWorld';

// More than this may have to wait for one of the server's connections instead.
const ENOUGH_WAITING = 10;

/** Makes requests really overlap: holds these rows until the requests all wait, then lets go. */
export async function race(rows, requests, table = 'spots') {
  const holder = new pg.Client(world.databaseUrl);
  await holder.connect();
  await holder.query('begin');
  await holder.query(`select from ${table} where id = any($1) for update`, [
    rows.map(({ id }) => id),
  ]);

  const responses = Promise.all(requests.map((send) => send()));
  try {
    await expect
      .poll(() => countWaiting(holder), { interval: 10, timeout: 30_000 })
      .toBeGreaterThanOrEqual(Math.min(requests.length, ENOUGH_WAITING));
  } finally {
    await holder.end();
  }
  return responses;
}

export async function countWaiting(client) {
  await client.query('select pg_stat_clear_snapshot()');
  const { rowCount } = await client.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount;
}
