import { type RawBuilder, sql } from 'kysely';

/** For `where(column, '=', anyOf(values))`. Unlike `in`, it is one statement for any number, or none. */
export function anyOf<Value extends string>(values: readonly Value[]): RawBuilder<Value> {
  return sql`any(${values})`;
}
