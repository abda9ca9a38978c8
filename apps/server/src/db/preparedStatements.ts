import pg from 'pg';

import { remember, toInstant } from '@rigseat/domain';

// Each connection keeps its statements for life, and a bulk insert's text varies with its rows.
const MOST_STATEMENTS = 500;
const MOST_VALUES = 30;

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

const names = new Map<string, string>();

function nameFor(text: string, values: unknown[]): string | undefined {
  const isWorthKeeping = values.length > 0 && values.length <= MOST_VALUES;
  if (isWorthKeeping && !names.has(text) && names.size < MOST_STATEMENTS) {
    names.set(text, `rigseat_${names.size}`);
  }
  return names.get(text);
}

/** pg prepares a statement that has a name. Planning ours takes longer than running them. */
export function prepared(text: string, values: unknown[] = []): pg.QueryConfig {
  return { name: nameFor(text, values), text, values, types };
}
