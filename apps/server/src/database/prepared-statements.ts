import { createHash } from 'node:crypto';
import {
  sql,
  type Compilable,
  type Expression,
  type Kysely,
  type PostgresPool,
  type PostgresPoolClient,
} from 'kysely';
import type pg from 'pg';
import type { Tables } from './tables';

/**
 * Each connection plans a statement that ends with this marker once. The statement's text must not
 * vary with its input, since every distinct text stays in memory.
 */
export const PREPARED_MARKER = '/* prepared */';

/** `anyOf` for the array that a prepared query receives as its parameter number `position`. */
export function anyOfParameter(position: number): Expression<string> {
  return sql.raw<string>(`ANY($${position}::uuid[])`);
}

/** Builds and plans a frequent query once. `query` takes its values through `anyOfParameter`. */
export function prepareQuery<Row>(database: Kysely<Tables>, query: Compilable<Row>) {
  const compiledQuery = query.compile();
  const text = `${compiledQuery.sql} ${PREPARED_MARKER}`;
  return async (...parameters: string[][]): Promise<Row[]> => {
    const { rows } = await database.executeQuery<Row>({ ...compiledQuery, sql: text, parameters });
    return rows;
  };
}

/** Kysely sends only unnamed statements, which PostgreSQL parses and plans on every call. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  const statementNames = new Map<string, string>();

  function getStatementName(text: string): string {
    const name = statementNames.get(text) ?? createHash('sha1').update(text).digest('hex');
    statementNames.set(text, name);
    return name;
  }

  function wrapClient(client: pg.PoolClient): PostgresPoolClient {
    const query = (text: string, values: unknown[]) =>
      client.query({
        text,
        values,
        name: text.endsWith(PREPARED_MARKER) ? getStatementName(text) : undefined,
      });
    // The other overload of `query` takes a cursor, and the dialect is given no cursor class.
    return { query, release: () => client.release() } as unknown as PostgresPoolClient;
  }

  return { connect: async () => wrapClient(await pool.connect()), end: () => pool.end() };
}
