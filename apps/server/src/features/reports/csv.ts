import { stringify, type Options } from 'csv-stringify/sync';
import type { Report } from './report';
import type { Table } from './tables/table';

/** Yields the file a batch of rows at a time. The byte order mark tells Excel that it is UTF-8. */
export async function* generateCsv(report: Report, table: Table): AsyncGenerator<string> {
  const { csv, heading } = report.texts;
  const options: Options = {
    delimiter: csv.delimiter,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
    cast: { number: (value) => String(value).replace('.', csv.decimalSeparator) },
  };
  const headings = table.columns.map((column) => heading[column.heading]);
  yield stringify([headings], { ...options, bom: true });
  for await (const rows of table.readBatches(report)) {
    if (rows.length > 0) yield stringify(rows, options);
  }
}
