import { createHash } from 'node:crypto';
import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';

export const PREPARED_MARKER = '/* prepared */';

/**
 * Add it to a frequent query, with `modifyEnd`, and each connection plans that query once.
 * The query's text must not vary with its input, since every distinct text stays in memory.
 */
export const PREPARED = sql.raw(PREPARED_MARKER);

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
