// RFC 4180. With csv-stringify or Papa Parse, formatting took most of an export's time.
import type { Report } from './report';
import type { CellValue, Table } from './tables/table';

const BYTE_ORDER_MARK = '\ufeff';
/** What makes a spreadsheet evaluate a cell, with the full-width forms of `=`, `+`, `-` and `@`. */
const FORMULA_PATTERN = /^[=+\-@\t\r\uff1d\uff0b\uff0d\uff20]/;
/** Includes every language's delimiter, because the reader's spreadsheet may split at either. */
const QUOTED_PATTERN = /[",;\r\n]/;

function formatCell(value: CellValue, decimalSeparator: string): string {
  if (value === null) return '';
  if (typeof value === 'number') return String(value).replace('.', decimalSeparator);
  const text = FORMULA_PATTERN.test(value) ? `'${value}` : value;
  return QUOTED_PATTERN.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

function formatRows(rows: CellValue[][], { texts }: Report): string {
  const { delimiter, decimalSeparator } = texts.csv;
  const formatRow = (row: CellValue[]) =>
    `${row.map((value) => formatCell(value, decimalSeparator)).join(delimiter)}\r\n`;
  return rows.map(formatRow).join('');
}

/** Yields the file a batch of rows at a time. The byte order mark tells Excel that it is UTF-8. */
export async function* generateCsv(report: Report, table: Table): AsyncGenerator<string> {
  const headings = table.columns.map((column) => report.texts.heading[column.heading]);
  yield BYTE_ORDER_MARK + formatRows([headings], report);
  for await (const rows of table.readBatches(report)) yield formatRows(rows, report);
}
