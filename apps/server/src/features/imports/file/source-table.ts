import {
  ApiError,
  IMPORT_FIELDS,
  type ColumnMapping,
  type ImportField,
  type ImportKind,
  type ImportLayout,
  type ImportOptions,
} from '@field-visit/domain';
import { mapColumns } from './column-mapping';
import { readCsvSheet } from './csv';
import { buildFileError } from './file-errors';
import { createHeaderMatcher, scoreHeaderRow, type HeaderMatcher } from './headers';
import { MAX_HEADER_ROW_COUNT, requireRowCount, type Sheet, type SheetRow } from './sheets';

const MAX_DISPLAYED_LENGTH = 80;
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

export interface ImportFile {
  kind: ImportKind;
  bytes: Uint8Array;
  options: ImportOptions;
}

/** The cells of the mapped columns. A blank cell is absent. */
export type Cells = Partial<Record<ImportField, string>>;

export interface SourceRow {
  rowNumber: number;
  cells: Cells;
  /** In a CSV file, the sign of an unquoted delimiter that has shifted the row's cells. */
  hasExtraCells: boolean;
}

export interface SourceTable {
  layout: ImportLayout;
  /** Empty while the layout has unresolved fields. */
  rows: SourceRow[];
}

async function readSheets(bytes: Uint8Array, matchHeader: HeaderMatcher): Promise<Sheet[]> {
  const isWorkbook = ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));
  if (!isWorkbook) return [readCsvSheet(bytes, matchHeader)];
  // Each file gets a new process, and loading the workbook parser is a fifth of its start-up.
  const { readXlsxSheets } = await import('./xlsx');
  return readXlsxSheets(bytes);
}

/** The row that names the most fields. If none names any, the first of the widest rows. */
function findHeader(sheets: Sheet[], matchHeader: HeaderMatcher) {
  const candidates = sheets.flatMap((sheet) =>
    sheet.rows.slice(0, MAX_HEADER_ROW_COUNT).map((row, index) => {
      const score = scoreHeaderRow(row.cells, matchHeader);
      const filledCells = row.cells.filter(Boolean);
      const width = score > 0 ? 0 : filledCells.length;
      const isSoleKnownHeader = width === 1 && matchHeader(filledCells.join()) !== undefined;
      return { sheet, row, index, score, width: isSoleKnownHeader ? Infinity : width };
    }),
  );
  return candidates.sort(
    (first, second) => second.score - first.score || second.width - first.width,
  )[0];
}

function selectSheets(sheets: Sheet[], sheetName: string | undefined): Sheet[] {
  if (sheetName === undefined) return sheets;
  const namedSheets = sheets.filter(({ name }) => name === sheetName);
  if (namedSheets.length === 0) {
    const message = `sheetName must name a sheet that has data, received "${sheetName}"`;
    throw new ApiError('invalid_request', message, { field: 'sheetName' });
  }
  return namedSheets;
}

function pickCells(kind: ImportKind, row: SheetRow, mapping: ColumnMapping): Cells {
  const cells: Cells = {};
  for (const field of IMPORT_FIELDS[kind]) {
    const text = row.cells[mapping[field] ?? -1];
    if (text) cells[field] = text;
  }
  return cells;
}

function describeColumns(headers: string[], dataRows: SheetRow[]): ImportLayout['columns'] {
  const exampleRows = dataRows.slice(0, MAX_HEADER_ROW_COUNT);
  return headers.map((header, index) => {
    const example = exampleRows.find(({ cells }) => cells[index])?.cells[index] ?? '';
    return {
      header: header.slice(0, MAX_DISPLAYED_LENGTH),
      example: example.slice(0, MAX_DISPLAYED_LENGTH),
    };
  });
}

/** Blocks for as long as the file takes to parse. The server calls `readTableInSubprocess`. */
export async function readSourceTable({ kind, bytes, options }: ImportFile): Promise<SourceTable> {
  const matchHeader = createHeaderMatcher(kind);
  const sheets = (await readSheets(bytes, matchHeader)).filter(({ rows }) => rows.length > 1);
  const header = findHeader(selectSheets(sheets, options.sheetName), matchHeader);
  const headers = header?.row.cells ?? [];
  // Printed reports repeat the header on every page.
  const dataRows = (header?.sheet.rows.slice(header.index + 1) ?? []).filter(({ cells }) =>
    cells.some((cell, index) => cell !== headers[index]),
  );
  if (!header || dataRows.length === 0) {
    throw buildFileError({ reason: 'empty' }, 'file must have a header row and a row below it');
  }
  requireRowCount(dataRows.length);

  const layout: ImportLayout = {
    sheetNames: sheets.flatMap(({ name }) => name ?? []),
    sheetName: header.sheet.name,
    headerRowNumber: header.row.rowNumber,
    columns: describeColumns(headers, dataRows),
    ...mapColumns(kind, headers, options.mapping),
    rowCount: dataRows.length,
  };
  if (layout.unresolvedFields.length > 0) return { layout, rows: [] };
  const rows = dataRows.map((row) => ({
    rowNumber: row.rowNumber,
    cells: pickCells(kind, row, layout.mapping),
    hasExtraCells: row.cells.slice(headers.length).some(Boolean),
  }));
  return { layout, rows };
}
