import { groupBy } from '@field-visit/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { CaptureRow, CaptureTable } from './capture-table';

export interface Capture {
  table: CaptureTable;
  row: CaptureRow;
}

function toColumnValues(row: CaptureRow): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(row).map(([field, value]) => [
      field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
      value,
    ]),
  );
}

/**
 * Inserts rows of several tables in one statement, and so in one commit.
 * Rows whose id is already stored are skipped. Returns the captures that were inserted.
 */
export async function insertNewCaptures(
  database: Database,
  captures: Capture[],
): Promise<Set<Capture>> {
  const capturesByTable = [...groupBy(captures, (capture) => capture.table.name)];
  const inserts = capturesByTable.map(([tableName, tableCaptures]) => {
    const table = sql.table(tableName);
    const rowsJson = JSON.stringify(tableCaptures.map(({ row }) => toColumnValues(row)));
    return sql`${sql.id(`new_${tableName}`)} AS (
      INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, ${rowsJson})
      ON CONFLICT (id) DO NOTHING
      RETURNING ${sql.lit(`${tableName}/`)} || id AS key
    )`;
  });
  const selects = capturesByTable.map(
    ([tableName]) => sql`SELECT key FROM ${sql.id(`new_${tableName}`)}`,
  );
  const { rows } = await sql<{ key: string }>`
    WITH ${sql.join(inserts)} ${sql.join(selects, sql` UNION ALL `)}
  `.execute(database);

  // When a batch repeats an id, only its first capture was inserted; `delete` is true only once.
  const insertedKeys = new Set(rows.map(({ key }) => key));
  return new Set(
    captures.filter(({ table, row }) => insertedKeys.delete(`${table.name}/${row.id}`)),
  );
}
