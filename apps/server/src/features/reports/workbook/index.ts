import { Readable } from 'node:stream';
import { ApiError, MAX_WORKBOOK_ROW_COUNT } from '@field-visit/domain';
import { formatPeriod, type Report } from '../report';
import { getReportTotals, isWorkbookTooLarge, type ReportTotals } from '../summary';
import { TABLES } from '../tables';
import type { CellValue, ColumnLayout, Table } from '../tables/table';
import { generateXlsx, type Cell, type Sheet } from './xlsx';

const MS_PER_DAY = 86_400_000;
/** A spreadsheet stores a date as the number of days since this instant, with no time zone. */
const SPREADSHEET_EPOCH_MS = Date.parse('1899-12-30');

function buildSummarySheet(report: Report, totals: ReportTotals): Sheet {
  const { summary, heading, table } = report.texts;
  const entries: [string, CellValue, Cell['style']?][] = [
    [summary.period, formatPeriod(report)],
    [heading.promoter, report.promoterName ?? summary.allPromoters],
    [heading.chain, report.chain || summary.allChains],
    [summary.coverage, totals.percent === null ? null : totals.percent / 100, 'percent'],
    [summary.plannedCount, totals.plannedCount],
    [summary.visitedCount, totals.visitedCount],
    [summary.unplannedCount, totals.unplannedCount],
    [summary.visitedStoreCount, totals.visitedStoreCount],
    [summary.photoCount, totals.photoCount],
    [heading.pendingFiles, totals.pendingFileCount],
  ];
  const rows = entries.map(([label, value, style = 'leftAligned']): Cell[] => [
    { value: label, style: 'heading' },
    { value, style },
  ]);
  return { name: table.summary, columnWidths: [26, 40], isTable: false, rowBatches: [rows] };
}

function toCell(value: CellValue, type: ColumnLayout['type']): Cell {
  if (!type || value === null) return { value, style: 'default' };
  const timeMs = Date.parse(type === 'date' ? `${value}` : `${value}Z`.replace(' ', 'T'));
  return { value: (timeMs - SPREADSHEET_EPOCH_MS) / MS_PER_DAY, style: type };
}

function buildTableSheet(report: Report, { name, columns, readBatches }: Table): Sheet {
  async function* readRowBatches(): AsyncGenerator<Cell[][]> {
    yield [
      columns.map(({ heading }) => ({ value: report.texts.heading[heading], style: 'heading' })),
    ];
    for await (const rows of readBatches(report)) {
      yield rows.map((row) => row.map((value, index) => toCell(value, columns[index]?.type)));
    }
  }
  return {
    name: report.texts.table[name],
    columnWidths: columns.map(({ width }) => width),
    isTable: true,
    rowBatches: readRowBatches(),
  };
}

/** Rows are read only as fast as the stream is. Throws above `MAX_WORKBOOK_ROW_COUNT` rows. */
export async function createWorkbook(report: Report): Promise<Readable> {
  if (await isWorkbookTooLarge(report)) {
    throw new ApiError(
      'limit_exceeded',
      `A workbook holds at most ${MAX_WORKBOOK_ROW_COUNT} rows. Narrow the range, or use CSV`,
      { limit: MAX_WORKBOOK_ROW_COUNT },
    );
  }
  const sheets = [
    buildSummarySheet(report, await getReportTotals(report)),
    ...TABLES.map((table) => buildTableSheet(report, table)),
  ];
  return Readable.from(generateXlsx(sheets, report.texts.dateFormat), { objectMode: false });
}
