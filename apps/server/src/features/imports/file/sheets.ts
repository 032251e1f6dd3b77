import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from '@field-visit/domain';
import { buildFileLimitError } from './file-errors';

/** How far down a sheet the header may be. */
export const MAX_HEADER_ROW_COUNT = 30;

export interface SheetRow {
  rowNumber: number;
  cells: string[];
}

export interface Sheet {
  /** Undefined for a CSV file. */
  name: string | undefined;
  /** Without the empty ones. */
  rows: SheetRow[];
}

/** Also unwraps `="0042"` and `'0042`, which exports use to keep Excel from dropping zeros. */
function cleanCell(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$|^'(\d+)$/, '$1$2');
}

export function requireRowCount(rowCount: number, allowance = 0): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT + allowance) {
    throw buildFileLimitError('too_many_rows', MAX_IMPORT_ROW_COUNT, 'rows');
  }
}

/** Appends the row unless it is empty. It throws as soon as the sheet is past a limit. */
export function appendRow(rows: SheetRow[], rowNumber: number, rawCells: string[]): void {
  const lastFilledIndex = rawCells.findLastIndex((cell) => cell.trim() !== '');
  if (lastFilledIndex === -1) return;
  if (lastFilledIndex >= MAX_IMPORT_COLUMN_COUNT) {
    throw buildFileLimitError('too_many_columns', MAX_IMPORT_COLUMN_COUNT, 'columns');
  }
  rows.push({ rowNumber, cells: rawCells.slice(0, MAX_IMPORT_COLUMN_COUNT).map(cleanCell) });
  requireRowCount(rows.length, MAX_HEADER_ROW_COUNT);
}
