import { groupBy } from '@field-visit/domain';
import { CompiledQuery } from 'kysely';
import type { Database } from './connection';
import { PREPARED_MARKER } from './prepared-statements';

export interface NewRow {
  table: { name: string };
  /** A column without a field is stored as null, not as its default. */
  row: { id: string };
}

// Rows have a few dozen field names in all, and converting one costs more than looking it up.
const columnNames = new Map<string, string>();

function getColumnName(field: string): string {
  let columnName = columnNames.get(field);
  if (columnName === undefined) {
    columnName = field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
    columnNames.set(field, columnName);
  }
  return columnName;
}

function toColumnValues({ row }: NewRow): Record<string, unknown> {
  const values: Record<string, unknown> = {};
  for (const field in row) values[getColumnName(field)] = row[field as keyof typeof row];
  return values;
}

/** `tableNames` come from the code. Parameter N holds the rows of table N as JSON. */
function buildInsertStatement(tableNames: string[]): string {
  const inserts = tableNames.map(
    (table, index) => `new_${table} AS (
      INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $${index + 1})
      ON CONFLICT (id) DO NOTHING RETURNING id
    )`,
  );
  const idLists = tableNames.map((table) => `(SELECT json_agg(id) FROM new_${table})`);
  return `WITH ${inserts.join(', ')} SELECT json_build_array(${idLists.join(', ')}) AS ids ${PREPARED_MARKER}`;
}

/**
 * Inserts rows of several tables in one statement, and so in one commit.
 * Rows whose id is already stored are skipped. Returns the items of `newRows` that were inserted.
 */
export async function insertNewRows(database: Database, newRows: NewRow[]): Promise<Set<NewRow>> {
  const rowsByTable = groupBy(newRows, ({ table }) => table.name);
  const tableNames = [...rowsByTable.keys()].sort();
  const rowLists = tableNames.map((tableName) => rowsByTable.get(tableName) ?? []);
  const parameters = rowLists.map((list) => JSON.stringify(list.map(toColumnValues)));
  const { rows } = await database.executeQuery<{ ids: (string[] | null)[] }>(
    CompiledQuery.raw(buildInsertStatement(tableNames), parameters),
  );

  return new Set(
    rowLists.flatMap((list, tableIndex) => {
      // When a batch repeats an id, only its first row was inserted; `delete` is true once.
      const insertedIds = new Set(rows[0]?.ids[tableIndex]);
      return list.filter(({ row }) => insertedIds.delete(row.id));
    }),
  );
}
