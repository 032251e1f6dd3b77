import {
  ApiError,
  importOptionsSchema,
  MAX_IMPORT_BYTES,
  parseInput,
  type ImportOptions,
} from '@field-visit/domain';
import type { FastifyRequest } from 'fastify';
import { buildFileSizeError } from './file/subprocess';

const MAX_FORM_OVERHEAD_BYTES = 16 * 1024;
const MULTIPART_LIMITS = { fileSize: MAX_IMPORT_BYTES, files: 1, fields: 1, fieldSize: 4096 };

/** Reads the multipart fields `file` and `options`. */
export async function receiveForm(request: FastifyRequest) {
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
