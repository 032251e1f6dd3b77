import type { ImportKind, ImportPreview } from '@field-visit/domain';
import { sql } from 'kysely';
import { readSnapshot, type Database } from '../../database/connection';
import type { SourceTable } from './file/source-table';
import type { ImportPlan, ImportPlanner } from './import-plan';

export interface ImportJob {
  kind: ImportKind;
  table: SourceTable;
  planImport: ImportPlanner;
}

function buildPreview({ layout }: SourceTable, { rows }: ImportPlan): ImportPreview {
  const counts = { new: 0, updated: 0, unchanged: 0, problem: 0 };
  let routeCount = 0;
  for (const row of rows) {
    counts[row.status] += 1;
    routeCount += row.routeCount ?? 0;
  }
  const sortedRows = rows.toSorted((first, second) => first.rowNumber - second.rowNumber);
  return { ...layout, counts, routeCount, rows: sortedRows };
}

export function previewImport(database: Database, { table, planImport }: ImportJob) {
  return readSnapshot(database, async (transaction) =>
    buildPreview(table, await planImport(transaction, table.rows)),
  );
}

/** Stores every row that has no problem, in one transaction, and returns what it did. */
export function applyImport(database: Database, { kind, table, planImport }: ImportJob) {
  return database.transaction().execute(async (transaction) => {
    // Reads continue. Other writers wait, so that the plan is still true when it is written.
    await sql`LOCK TABLE ${sql.table(kind)} IN SHARE ROW EXCLUSIVE MODE`.execute(transaction);
    const plan = await planImport(transaction, table.rows);
    await plan.writeChanges();
    return buildPreview(table, plan);
  });
}
