// Kysely's own transactions wait for each statement, and the trips cost more than the statements.
import type { Pool, PoolClient, QueryResult } from 'pg';

import { type Db, kyselyOver } from './connect';
import { prepared } from './preparedStatements';

export type Transaction = {
  db: Db;
  /** Plain SQL for the busiest calls, where Kysely would double the cost. Columns keep their names. */
  query<Row>(text: string, values: unknown[]): Promise<Row[]>;
  /**
   * For a statement whose answer nobody needs. It runs before whatever is asked after it, and if it
   * fails, the transaction fails with its error.
   */
  send(text: string, values: unknown[]): void;
};

export async function inTransaction<Result>(
  pool: Pool,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let firstError: Error | undefined;
  let isOver = false;

  function run(text: string, values: unknown[]): Promise<QueryResult> {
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

  function runForKysely(text: string, values: unknown[]): Promise<QueryResult> {
    // The inner commit would end this transaction, and a department's walls with it.
    if (/^(begin|start transaction)/.test(text)) throw new Error('Transactions do not nest');
    return run(text, values);
  }

  const transaction: Transaction = {
    db: kyselyOver(async () => ({ query: runForKysely, release: doNothing })),
    query: async (text, values) => (await run(text, values)).rows,
    send: (text, values) => void run(text, values).catch(doNothing),
  };

  try {
    transaction.send('begin', []);
    const result = await work(transaction);
    const commit = run('commit', []);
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
