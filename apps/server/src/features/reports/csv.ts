import Papa from 'papaparse';
import type { Report } from './report';
import type { CellValue, Table } from './tables/table';

const RECORD_DELIMITER = '\r\n';
/** What makes a spreadsheet evaluate a cell, with the full-width forms of `=`, `+`, `-` and `@`. */
const FORMULA_PATTERN = /^[=+\-@\t\r\uff1d\uff0b\uff0d\uff20]/;

/** Papa's `escapeFormulae` would also escape a negative number with a decimal comma. */
function formatCell(value: CellValue, decimalSeparator: string): string | null {
  if (typeof value === 'number') return String(value).replace('.', decimalSeparator);
  return value !== null && FORMULA_PATTERN.test(value) ? `'${value}` : value;
}

function formatRows(rows: CellValue[][], { texts }: Report): string {
  const { delimiter, decimalSeparator } = texts.csv;
  const cells = rows.map((row) => row.map((value) => formatCell(value, decimalSeparator)));
  return Papa.unparse(cells, { delimiter, newline: RECORD_DELIMITER }) + RECORD_DELIMITER;
}

/** Yields the file a batch of rows at a time. The byte order mark tells Excel that it is UTF-8. */
export async function* generateCsv(report: Report, table: Table): AsyncGenerator<string> {
  const headings = table.columns.map((column) => report.texts.heading[column.heading]);
  yield Papa.BYTE_ORDER_MARK + formatRows([headings], report);
  for await (const rows of table.readBatches(report)) {
    if (rows.length > 0) yield formatRows(rows, report);
  }
}
