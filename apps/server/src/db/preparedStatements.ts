import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { CustomTypesConfig, Pool } from 'pg';

// Each connection keeps its statements for life, and a bulk insert's text varies with its rows.
const MOST_STATEMENTS = 500;
const MOST_VALUES = 30;

const names = new Map<string, string>();

function nameFor(text: string, values: unknown[]): string | undefined {
  const isWorthKeeping = values.length > 0 && values.length <= MOST_VALUES;
  if (isWorthKeeping && !names.has(text) && names.size < MOST_STATEMENTS) {
    names.set(text, `rigseat_${names.size}`);
  }
  return names.get(text);
}

/** pg prepares a statement that has a name. Planning ours takes longer than running them. */
export function withPreparedStatements(pool: Pool, types: CustomTypesConfig): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      return {
        query: (text: string, values: unknown[] = []): unknown =>
          client.query({ name: nameFor(text, values), text, values, types }),
        release: () => client.release(),
      } as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
