import { sql, type Expression, type RawBuilder } from 'kysely';

/** The right side of `column = ANY(ids)`. Unlike `IN`, it accepts an empty or very long list. */
export function anyOf(ids: readonly string[]): Expression<string> {
  return sql<string>`ANY(${ids}::uuid[])`;
}

/** pg would send a JavaScript array as a PostgreSQL array. */
export function toJsonb<Value>(value: Value): RawBuilder<Value> {
  return sql<Value>`${JSON.stringify(value)}::jsonb`;
}
