import { setImmediate } from 'node:timers/promises';
import { splitIntoBatches } from '@field-visit/domain';
import type { Report, VisitIdentity } from '../report';
import type { ReportTexts } from '../texts/en';

// Small enough that a batch's text is garbage before it reaches V8's old generation.
const ROWS_PER_BATCH = 250;

export type CellValue = string | number | null;

export interface ColumnLayout {
  heading: keyof ReportTexts['heading'];
  /** In characters. */
  width: number;
  /** For values written as `YYYY-MM-DD` or `YYYY-MM-DD HH:mm`. */
  type?: 'date' | 'dateTime';
}

interface Column<Row> extends ColumnLayout {
  getValue: (row: Row, texts: ReportTexts) => CellValue;
}

/** What both the workbook and the CSV files are written from. */
export interface Table {
  name: 'visits' | 'answers' | 'alerts';
  columns: ColumnLayout[];
  readBatches: (report: Report) => AsyncGenerator<CellValue[][]>;
}

const LEADING_COLUMNS: Column<{ visit: VisitIdentity }>[] = [
  { heading: 'date', width: 12, type: 'date', getValue: ({ visit }) => visit.planDate },
  { heading: 'promoter', width: 22, getValue: ({ visit }) => visit.promoterName },
  { heading: 'store', width: 30, getValue: ({ visit }) => visit.storeName },
  { heading: 'storeCode', width: 16, getValue: ({ visit }) => visit.storeCode },
  { heading: 'chain', width: 18, getValue: ({ visit }) => visit.chain },
];

/** Surrounds `ownColumns` with the columns that identify the visit. */
export function defineTable<Row extends { visit: VisitIdentity }>(
  name: Table['name'],
  readRows: (report: Report) => AsyncGenerator<Row[]>,
  ownColumns: Column<Row>[],
): Table {
  const columns: Column<Row>[] = [
    ...LEADING_COLUMNS,
    ...ownColumns,
    { heading: 'visitId', width: 38, getValue: ({ visit }) => visit.visitId },
  ];
  return {
    name,
    columns,
    async *readBatches(report) {
      for await (const rows of readRows(report)) {
        for (const batch of splitIntoBatches(rows, ROWS_PER_BATCH)) {
          yield batch.map((row) => columns.map((column) => column.getValue(row, report.texts)));
          // Lets other requests run between batches.
          await setImmediate();
        }
      }
    },
  };
}
