import {
  ApiError,
  MAX_MEDIA_BYTES,
  mediaFieldsSchema,
  parseInput,
  type MediaFields,
} from '@field-visit/domain';
import type { FastifyRequest } from 'fastify';
import { requireSameVisit } from '../../authorization/access-rules';
import type { Dependencies } from '../../dependencies';
import { buildSizeLimitError, requireValidContent } from './content-checks';
import { findMediaRow } from './queries';
import type { MediaStorage, TemporaryFile } from './storage';

// One byte above the largest limit, so that an oversized file is recognized by its size.
const MULTIPART_LIMITS = {
  fileSize: MAX_MEDIA_BYTES.video + 1,
  files: 1,
  fields: 20,
  fieldSize: 1024,
};

interface ReceivedParts {
  fields: Map<string, unknown>;
  file?: TemporaryFile;
}

async function* limitSize(content: AsyncIterable<Buffer>, declaredKind: unknown) {
  // The file may precede the `kind` field, in which case the larger limit applies for now.
  const kind = declaredKind === 'photo' ? 'photo' : 'video';
  let sizeBytes = 0;
  for await (const chunk of content) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_MEDIA_BYTES[kind]) throw buildSizeLimitError(kind);
    yield chunk;
  }
}

/** Fills `parts` as they arrive, so that the caller can remove the file after any error. */
async function receiveParts(request: FastifyRequest, storage: MediaStorage, parts: ReceivedParts) {
  try {
    for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
      if (part.type === 'field') {
        parts.fields.set(part.fieldname, part.value);
      } else {
        const content = limitSize(part.file, parts.fields.get('kind'));
        parts.file = await storage.writeTemporaryFile(content);
      }
    }
  } catch (error) {
    const isDiskError = error instanceof Error && 'syscall' in error;
    if (error instanceof ApiError || isDiskError) throw error;
    const reason = (error as Error).message;
    throw new ApiError('invalid_request', `body must be a complete multipart form: ${reason}`, {
      field: 'body',
    });
  }
}

function parseFields(fields: Map<string, unknown>): MediaFields {
  const duration = fields.get('durationS');
  return parseInput(mediaFieldsSchema, {
    ...Object.fromEntries(fields),
    durationS: typeof duration === 'string' ? Number(duration) : duration,
  });
}

/** The file is durable before its row exists, so a row always has its file. */
async function storeMediaItem(
  { database, mediaStorage }: Dependencies,
  visitId: string,
  { id, kind, capturedAt, responseId, questionId, durationS }: MediaFields,
  file: TemporaryFile,
): Promise<void> {
  const { sha256, sizeBytes } = file;
  const key = { id, kind, sha256 };
  await mediaStorage.commitFile(file, key);
  const insertedRow = await database
    .insertInto('mediaItems')
    .values({ ...key, visitId, capturedAt, responseId, questionId, durationS, sizeBytes })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  const stored = insertedRow ? undefined : await findMediaRow(database, id);
  if (!stored) return;

  const isTombstone = stored.deletedAt !== null;
  const hasSameBytes = stored.sha256 === sha256;
  if (isTombstone || !hasSameBytes) await mediaStorage.removeFile(key);
  requireSameVisit(stored, { id, visitId });
  if (!isTombstone && !hasSameBytes) {
    throw new ApiError('record_conflict', `id ${id} is already stored with different bytes`, {
      field: 'file',
    });
  }
}

/** Stores the multipart upload of an authorized visit, and returns the media item's id. */
export async function receiveUpload(
  dependencies: Dependencies,
  request: FastifyRequest,
  visitId: string,
): Promise<string> {
  const parts: ReceivedParts = { fields: new Map() };
  try {
    await receiveParts(request, dependencies.mediaStorage, parts);
    const fields = parseFields(parts.fields);
    if (!parts.file) throw new ApiError('invalid_request', 'file is required', { field: 'file' });
    await requireValidContent(parts.file, fields.kind);
    await storeMediaItem(dependencies, visitId, fields, parts.file);
    return fields.id;
  } catch (error) {
    if (parts.file) await dependencies.mediaStorage.removeTemporaryFile(parts.file);
    throw error;
  }
}
