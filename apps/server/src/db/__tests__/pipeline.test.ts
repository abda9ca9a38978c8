import { expect, test } from 'vitest';

import { world } from '../../../test/harness';
import { inTransaction } from '../pipeline';

const addAccount = [
  "insert into accounts (email, password_hash) values ($1, '')",
  ['june@example.org'],
];
const divideByZero = ['select 1 / $1', [0]];

const run = (work) => inTransaction(world.services.pool, work);
const listAccounts = (db = world.services.db) =>
  db.selectFrom('accounts').select('email').execute();

test('a statement that is sent last is committed', async () => {
  await run(async ({ send }) => send(...addAccount));

  expect(await listAccounts()).toEqual([{ email: 'june@example.org' }]);
});

test('a read sees what was sent before it', async () => {
  const seen = await run(({ db, send }) => {
    send(...addAccount);
    return listAccounts(db);
  });

  expect(seen).toEqual([{ email: 'june@example.org' }]);
});

test('a sent statement that fails just before the commit fails the transaction', async () => {
  await expect(run(async ({ send }) => send(...divideByZero))).rejects.toThrow('division by zero');
});

test('a read after a sent statement that failed gets that error', async () => {
  const transaction = run(({ db, send }) => {
    send(...divideByZero);
    return listAccounts(db);
  });

  await expect(transaction).rejects.toThrow('division by zero');
});

test.each([
  ['PostgreSQL refuses', divideByZero],
  ['pg cannot write', ['select $1::json', [{ tooBigForJson: 1n }]]],
])('nothing is committed beside a statement that %s', async (_name, faulty) => {
  const transaction = run(async ({ send }) => {
    send(...addAccount);
    send(...faulty);
  });
  await expect(transaction).rejects.toThrow();

  expect(await listAccounts()).toEqual([]);
});

test('work that swallows a failure still fails', async () => {
  const transaction = run(({ query }) => query(...divideByZero).catch(() => 'done'));

  await expect(transaction).rejects.toThrow('division by zero');
});

test('a transaction that has ended takes no more statements', async () => {
  const { db } = await run(async (transaction) => transaction);

  await expect(listAccounts(db)).rejects.toThrow('This transaction is over');
});

test('a transaction cannot be opened inside another', async () => {
  const transaction = run(({ db }) => db.transaction().execute(listAccounts));

  await expect(transaction).rejects.toThrow('Transactions do not nest');
});

test('a statement first met behind a failed one still works afterwards', async () => {
  const fresh = ['select $1::integer as lucky', [7]];
  const failing = run(async ({ send }) => {
    send(...divideByZero);
    send(...fresh);
  });
  await expect(failing).rejects.toThrow();

  const rows = await run(({ query }) => query(...fresh));

  expect(rows).toEqual([{ lucky: 7 }]);
});
