import { world } from '../../../test/harness';
import { emptyTables, listTables } from '../../../test/tables';

/** Returns a function that puts every row back as it is now, which is far quicker than building it again. */
export async function saveRows() {
  const { pool } = world.services;
  const tables = await listTables(pool);
  await pool.query('create schema saved');
  for (const table of tables) await pool.query(`create table saved.${table} as table ${table}`);

  const inserts = tables.map(
    (table) =>
      `new_${table} as (insert into ${table} overriding system value table saved.${table})`,
  );
  return async () => {
    await emptyTables(pool);
    await pool.query(`with ${inserts.join(', ')} select`);
  };
}
