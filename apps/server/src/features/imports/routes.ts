import {
  ApiError,
  groupBy,
  importOptionsSchema,
  importParamsSchema,
  MAX_IMPORT_BYTES,
  parseInput,
  type AppImportKind,
  type ImportOptions,
  type ImportPreview,
} from '@field-visit/domain';
import type { FastifyRequest } from 'fastify';
import { requireSupervisor } from '../../authorization/access-rules';
import { getCurrentDate } from '../../current-date';
import type { Dependencies } from '../../dependencies';
import type { Server } from '../../http/validation';
import { buildFileSizeError, readTableInSubprocess } from './file/subprocess';
import { planProductImport } from './products';
import { applyImport, previewImport, type ImportJob } from './run-import';
import { createStorePlanner } from './stores';

const MAX_LISTED_ROW_COUNT_PER_STATUS = 500;
const MAX_FORM_OVERHEAD_BYTES = 16 * 1024;
const MULTIPART_LIMITS = { fileSize: MAX_IMPORT_BYTES, files: 1, fields: 1, fieldSize: 4096 };

async function receiveForm(request: FastifyRequest) {
  if (Number(request.headers['content-length']) > MAX_IMPORT_BYTES + MAX_FORM_OVERHEAD_BYTES) {
    throw buildFileSizeError();
  }
  const form: { bytes?: Buffer; options: unknown } = { options: {} };
  try {
    for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
      if (part.type === 'file') form.bytes = await part.toBuffer();
      else if (part.fieldname === 'options') form.options = JSON.parse(String(part.value));
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw buildFileSizeError();
    }
    const message = `body must be a multipart form of file and JSON options: ${String(error)}`;
    throw new ApiError('invalid_request', message, { field: 'body' });
  }
  if (!form.bytes) throw new ApiError('invalid_request', 'file is required', { field: 'file' });
  const options: ImportOptions = parseInput(importOptionsSchema, form.options);
  return { bytes: form.bytes, options };
}

function limitListedRows(preview: ImportPreview): ImportPreview {
  const rows = [...groupBy(preview.rows, ({ status }) => status).values()].flatMap((statusRows) =>
    statusRows.slice(0, MAX_LISTED_ROW_COUNT_PER_STATUS),
  );
  return { ...preview, rows };
}

/** The server keeps nothing between the two requests: the app sends the file with each. */
export function registerImportRoutes(server: Server, { database, config }: Dependencies): void {
  async function receiveJob(request: FastifyRequest, kind: AppImportKind): Promise<ImportJob> {
    requireSupervisor(request.user);
    const table = await readTableInSubprocess({ kind, ...(await receiveForm(request)) });
    const planImport =
      kind === 'stores'
        ? createStorePlanner({ supervisor: request.user, today: getCurrentDate(config.timeZone) })
        : planProductImport;
    return { kind, table, planImport };
  }

  const routeOptions = { schema: { params: importParamsSchema } };

  server.post('/imports/:kind/preview', routeOptions, async (request) => {
    const job = await receiveJob(request, request.params.kind);
    return limitListedRows(await previewImport(database, job));
  });

  server.post('/imports/:kind', routeOptions, async (request) => {
    const job = await receiveJob(request, request.params.kind);
    const [unresolved] = job.table.layout.unresolvedFields;
    if (unresolved) {
      const field = `mapping.${unresolved.field}`;
      throw new ApiError('invalid_request', `${field} is required`, { field });
    }
    return limitListedRows(await applyImport(database, job));
  });
}
