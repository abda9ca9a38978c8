export async function listTables(pool) {
  const { rows } = await pool.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'migrations'",
  );
  return rows.map(({ tablename }) => tablename);
}

// In one statement, so that foreign keys are checked only when all the rows have gone.
export async function emptyTables(pool) {
  const deletes = (await listTables(pool)).map((table) => `no_${table} as (delete from ${table})`);
  await pool.query(`with ${deletes.join(', ')} delete from graphile_worker._private_jobs`);
}
