import {
  ApiError,
  groupBy,
  importParamsSchema,
  type AppImportKind,
  type ImportPreview,
} from '@field-visit/domain';
import type { FastifyRequest } from 'fastify';
import { requireSupervisor } from '../../authorization/access-rules';
import { getCurrentDate } from '../../current-date';
import type { Dependencies } from '../../dependencies';
import type { Server } from '../../http/validation';
import { readTableInSubprocess } from './file/subprocess';
import { receiveForm } from './form';
import { createImportQueue } from './import-queue';
import { planProductImport } from './products';
import { applyImport, previewImport, type ImportJob } from './run-import';
import { createStorePlanner } from './stores';

const MAX_LISTED_ROW_COUNT_PER_STATUS = 500;

function limitListedRows(preview: ImportPreview): ImportPreview {
  const rows = [...groupBy(preview.rows, ({ status }) => status).values()].flatMap((statusRows) =>
    statusRows.slice(0, MAX_LISTED_ROW_COUNT_PER_STATUS),
  );
  return { ...preview, rows };
}

function requireResolvedFields({ table }: ImportJob): void {
  const [unresolved] = table.layout.unresolvedFields;
  if (!unresolved) return;
  const field = `mapping.${unresolved.field}`;
  throw new ApiError('invalid_request', `${field} is required`, { field });
}

/** The server keeps nothing between the two requests: the app sends the file with each. */
export function registerImportRoutes(server: Server, { database, config }: Dependencies): void {
  const enqueueImport = createImportQueue();

  async function handleImport(
    request: FastifyRequest,
    kind: AppImportKind,
    runJob: (job: ImportJob) => Promise<ImportPreview>,
  ): Promise<ImportPreview> {
    requireSupervisor(request.user);
    // Before the queue, so that a slow upload delays no other import.
    const form = await receiveForm(request);
    const planImport =
      kind === 'stores'
        ? createStorePlanner({ supervisor: request.user, today: getCurrentDate(config.timeZone) })
        : planProductImport;
    const preview = await enqueueImport(async () =>
      runJob({ kind, table: await readTableInSubprocess({ kind, ...form }), planImport }),
    );
    return limitListedRows(preview);
  }

  const routeOptions = { schema: { params: importParamsSchema } };

  server.post('/imports/:kind/preview', routeOptions, (request) =>
    handleImport(request, request.params.kind, (job) => previewImport(database, job)),
  );

  server.post('/imports/:kind', routeOptions, (request) =>
    handleImport(request, request.params.kind, (job) => {
      requireResolvedFields(job);
      return applyImport(database, job);
    }),
  );
}
