// Kysely's own transactions wait for each statement, and the trips cost more than the statements.
import type { CompiledQuery } from 'kysely';
import type { Pool, PoolClient, QueryResult } from 'pg';

import { type Db, kyselyOver } from './connect';
import { prepared } from './preparedStatements';

export type Transaction = {
  db: Db;
  /**
   * For a statement whose answer nobody needs. It runs before whatever is asked after it, and if it
   * fails, the transaction fails with its error.
   */
  send(statement: { compile(db: Db): CompiledQuery }): void;
};

export async function inTransaction<Result>(
  pool: Pool,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let firstError: Error | undefined;
  let isOver = false;

  function query(text: string, values: unknown[] = []): Promise<QueryResult> {
    // By now the connection may be serving another department.
    if (isOver) throw new Error('This transaction is over');
    if (firstError) throw firstError;

    writeTogether(client);
    return new Promise((resolve, reject) => {
      client.query(prepared(text, values), (error, result) =>
        error ? reject((firstError ??= error)) : resolve(result),
      );
    });
  }

  const db = kyselyOver(async () => ({ query, release: doNothing }));
  const send: Transaction['send'] = (statement) => {
    const { sql, parameters } = statement.compile(db);
    query(sql, [...parameters]).catch(doNothing);
  };

  try {
    query('begin').catch(doNothing);
    const result = await work({ db, send });
    const commit = query('commit');
    isOver = true;
    await commit;
    // PostgreSQL answers the commit of a failed transaction with a rollback, and no error.
    if (firstError) throw firstError;
    client.release();
    return result;
  } catch (error) {
    isOver = true;
    // Given an error, the pool closes the connection.
    await client.query('rollback').then(() => client.release(), client.release);
    throw error;
  }
}

/** Statements that are issued with no wait between them leave in one packet. */
function writeTogether({ connection: { stream } }: PoolClient): void {
  if (stream.writableCorked) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}

function doNothing(): void {}
