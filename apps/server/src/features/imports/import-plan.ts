import { setImmediate } from 'node:timers/promises';
import {
  splitIntoBatches,
  type ImportField,
  type ImportRow,
  type ImportValues,
} from '@field-visit/domain';
import type { Database } from '../../database/connection';
import { RowError } from './cells';
import type { SourceRow } from './file/source-table';

const BATCH_SIZE = 500;
const MAX_ECHOED_LENGTH = 200;

export interface ImportPlan {
  rows: ImportRow[];
  /** Stores the new and updated rows, through the transaction that the plan was made in. */
  writeChanges: () => Promise<void>;
}

/** Compares the file's rows with the database, and writes nothing. */
export type ImportPlanner = (transaction: Database, rows: SourceRow[]) => Promise<ImportPlan>;

/** Lets other requests run between batches. */
export async function forEachBatch<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => unknown,
): Promise<void> {
  for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
    await processBatch(batch);
    await setImmediate();
  }
}

export function forEachItem<Item>(items: readonly Item[], processItem: (item: Item) => void) {
  return forEachBatch(items, (batch) => batch.forEach(processItem));
}

function buildProblemRow({ rowNumber, cells }: SourceRow, { problem }: RowError): ImportRow {
  const values = Object.fromEntries(
    Object.entries(cells).map(([field, text]) => [field, text.slice(0, MAX_ECHOED_LENGTH)]),
  );
  return { rowNumber, status: 'problem', values, problem };
}

/** Calls `readRow` for every row, and returns those for which it threw a `RowError`. */
export async function collectProblemRows(
  sourceRows: SourceRow[],
  readRow: (row: SourceRow) => void,
): Promise<ImportRow[]> {
  const problemRows: ImportRow[] = [];
  await forEachItem(sourceRows, (row) => {
    try {
      if (row.hasExtraCells) throw new RowError({ code: 'extra_cells' });
      readRow(row);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      problemRows.push(buildProblemRow(row, error));
    }
  });
  return problemRows;
}

/** The preview row for storing `values` over `stored`, which is undefined for a new record. */
export function compareValues(
  rowNumber: number,
  values: ImportValues,
  stored: ImportValues | undefined,
): ImportRow {
  if (!stored) return { rowNumber, status: 'new', values };
  const changedFields = (Object.keys(values) as ImportField[]).filter(
    (field) => values[field] !== stored[field],
  );
  if (changedFields.length === 0) return { rowNumber, status: 'unchanged', values };
  const previousValues = Object.fromEntries(changedFields.map((field) => [field, stored[field]]));
  return { rowNumber, status: 'updated', values, previousValues };
}
