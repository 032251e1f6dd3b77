import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { ApiError, MAX_WORKBOOK_ROW_COUNT } from '@field-visit/domain';
import type { Cell, Row, Sheet } from 'write-excel-file/node';
import { formatPeriod, type Report } from './report';
import { getReportTotals, isWorkbookTooLarge, type ReportTotals } from './summary';
import { TABLES } from './tables';
import type { CellValue, ColumnLayout, Table } from './tables/table';
import type { ReportTexts } from './texts/en';

const WORKER_URL = new URL('./workbook-worker.js', import.meta.url);
const HEADING_STYLE = {
  fontWeight: 'bold',
  textColor: '#FFFFFF',
  backgroundColor: '#0D3134',
} as const;

function buildSummarySheet(report: Report, totals: ReportTotals): Sheet<Buffer> {
  const { summary, heading, table } = report.texts;
  const coverage = totals.percent === null ? undefined : totals.percent / 100;
  const entries: [string, string | number | undefined, string?][] = [
    [summary.period, formatPeriod(report)],
    [heading.promoter, report.promoterName ?? summary.allPromoters],
    [heading.chain, report.chain || summary.allChains],
    [summary.coverage, coverage, coverage === undefined ? undefined : '0%'],
    [summary.plannedCount, totals.plannedCount],
    [summary.visitedCount, totals.visitedCount],
    [summary.unplannedCount, totals.unplannedCount],
    [summary.visitedStoreCount, totals.visitedStoreCount],
    [summary.photoCount, totals.photoCount],
    [heading.pendingFiles, totals.pendingFileCount],
  ];
  return {
    sheet: table.summary,
    columns: [{ width: 26 }, { width: 48 }],
    data: entries.map(([label, value, format]) => [
      { value: label, ...HEADING_STYLE },
      { value, format, align: 'left' },
    ]),
  };
}

function buildTableSheet({ name, columns }: Table, texts: ReportTexts): Sheet<Buffer> {
  return {
    sheet: texts.table[name],
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
    autoFilter: { from: { row: 1, column: 1 }, to: { row: 1, column: columns.length } },
    data: [columns.map(({ heading }) => ({ value: texts.heading[heading], ...HEADING_STYLE }))],
  };
}

/** A string is stored as a shared string, which a spreadsheet never evaluates. */
function toCell(value: CellValue, type: ColumnLayout['type'], { dateFormat }: ReportTexts): Cell {
  if (!type || value === null) return value;
  // A cell has no time zone: it shows the UTC fields of the `Date`.
  if (type === 'date') return { value: new Date(value), format: dateFormat };
  return { value: new Date(`${String(value).replace(' ', 'T')}Z`), format: `${dateFormat} hh:mm` };
}

async function sendRows(worker: Worker, report: Report, signal: AbortSignal): Promise<void> {
  for (const [tableIndex, { columns, readBatches }] of TABLES.entries()) {
    for await (const batch of readBatches(report)) {
      signal.throwIfAborted();
      const rows: Row[] = batch.map((values) =>
        values.map((value, index) => toCell(value, columns[index]?.type, report.texts)),
      );
      worker.postMessage({ sheetIndex: tableIndex + 1, rows });
    }
  }
  worker.postMessage(null);
}

/** write-excel-file is synchronous, so it runs in a worker thread. */
async function buildWorkbook(report: Report, signal: AbortSignal): Promise<Buffer> {
  signal.throwIfAborted();
  const sheets = [
    buildSummarySheet(report, await getReportTotals(report)),
    ...TABLES.map((table) => buildTableSheet(table, report.texts)),
  ];
  const worker = new Worker(WORKER_URL, { workerData: sheets, execArgv: [] });
  try {
    const [[bytes]] = await Promise.all([
      once(worker, 'message', { signal }) as Promise<[Uint8Array]>,
      sendRows(worker, report, signal),
    ]);
    return Buffer.from(bytes);
  } catch (error) {
    throw signal.aborted ? signal.reason : error;
  } finally {
    await worker.terminate();
  }
}

/** A workbook is held in memory whole, so the returned function builds one at a time. */
export function createWorkbookBuilder() {
  let previousBuild: Promise<unknown> = Promise.resolve();
  return async (report: Report, signal: AbortSignal): Promise<Buffer> => {
    if (await isWorkbookTooLarge(report)) {
      throw new ApiError(
        'limit_exceeded',
        `A workbook holds at most ${MAX_WORKBOOK_ROW_COUNT} rows. Narrow the range, or use CSV`,
        { limit: MAX_WORKBOOK_ROW_COUNT },
      );
    }
    const build = previousBuild.then(() => buildWorkbook(report, signal));
    previousBuild = build.then(
      () => undefined,
      () => undefined,
    );
    return build;
  };
}
