import type { Pool } from 'pg';

/** A restore can lose the role or its grants. /health would then pass, and every other call fail. */
export async function checkAppRole(pool: Pool): Promise<void> {
  try {
    await pool.query('set local role rigseat_app; select from departments limit 0');
  } catch (error) {
    throw new Error(
      `The database role rigseat_app cannot be used (${(error as Error).message}). See docs/operating.md.`,
      { cause: error },
    );
  }
}
