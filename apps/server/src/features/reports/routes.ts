import { Readable } from 'node:stream';
import {
  REPORT_MIME_TYPES,
  reportOverviewQuerySchema,
  reportQuerySchema,
  type ReportFile,
  type ReportSummary,
} from '@field-visit/domain';
import type { FastifyReply } from 'fastify';
import type { Dependencies } from '../../dependencies';
import { sendSnapshot } from '../../http/snapshot';
import type { Server } from '../../http/validation';
import { generateCsv } from './csv';
import { createDownloadLimit } from './download-limit';
import { getReportOverview } from './overview';
import { createPhotoReport } from './photo-report';
import { requireReport, requireReportScope, type Report } from './report';
import { getReportTotals, isWorkbookTooLarge } from './summary';
import { TABLES } from './tables';
import { createWorkbook } from './workbook';

const REPORT_OPTIONS = { schema: { querystring: reportQuerySchema }, exposeHeadRoute: false };

export function registerReportRoutes(server: Server, dependencies: Dependencies): void {
  const { database, mediaStorage } = dependencies;
  const reserveDownload = createDownloadLimit();

  function registerFile(
    file: ReportFile,
    createContent: (report: Report, reply: FastifyReply) => Readable | Promise<Readable>,
  ): void {
    server.get(`/reports/${file}`, REPORT_OPTIONS, async ({ user, query }, reply) => {
      const report = await requireReport(dependencies, user, query);
      reserveDownload(reply);
      const content = await createContent(report, reply);
      const fileName = `${query.startDate}_${query.endDate}_${file}`;
      return reply
        .type(REPORT_MIME_TYPES[file])
        .header('content-disposition', `attachment; filename="${fileName}"`)
        .header('cache-control', 'no-store')
        .send(content);
    });
  }

  server.get(
    '/reports/overview',
    { schema: { querystring: reportOverviewQuerySchema } },
    async ({ user, query }, reply) => {
      const scope = await requireReportScope(database, user, query);
      return sendSnapshot(reply, await getReportOverview(scope, query.date));
    },
  );

  server.get('/reports/summary', REPORT_OPTIONS, async ({ user, query }, reply) => {
    const report = await requireReport(dependencies, user, query);
    const [totals, isTooLarge] = await Promise.all([
      getReportTotals(report),
      isWorkbookTooLarge(report),
    ]);
    const summary: ReportSummary = { ...totals, isWorkbookTooLarge: isTooLarge };
    return sendSnapshot(reply, summary);
  });

  for (const table of TABLES) {
    registerFile(`${table.name}.csv`, (report) =>
      Readable.from(generateCsv(report, table), { objectMode: false }),
    );
  }
  registerFile('workbook.xlsx', createWorkbook);
  registerFile('photos.pdf', (report, reply) => createPhotoReport(report, mediaStorage, reply.log));
}
