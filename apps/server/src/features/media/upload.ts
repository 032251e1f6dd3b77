import {
  ApiError,
  buildMissingFieldError,
  MAX_MEDIA_BYTES,
  type MediaFields,
} from '@field-visit/domain';
import type { FastifyRequest } from 'fastify';
import { requireSameVisit } from '../../authorization/access-rules';
import { createBatcher } from '../../database/batcher';
import { insertNewRows, type NewRow } from '../../database/insert-rows';
import type { Dependencies } from '../../dependencies';
import { buildSizeLimitError, requireValidContent } from './content-checks';
import { findMediaRow } from './queries';
import type { MediaFileKey, MediaStorage } from './storage';
import {
  calculateSha256,
  removeTemporaryFile,
  writeTemporaryFile,
  type TemporaryFile,
} from './temporary-file';
import { parseUploadFields } from './upload-fields';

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
        parts.file = await writeTemporaryFile(storage.temporaryDirectory, content);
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

/** Handles an upload whose id is already stored: a replay, a deleted item or a conflict. */
async function reconcileUpload(
  { database, mediaStorage }: Dependencies,
  received: MediaFileKey & { visitId: string },
): Promise<void> {
  const stored = await findMediaRow(database, received.id);
  if (!stored) throw new Error(`Media item ${received.id} was neither inserted nor stored`);
  const isTombstone = stored.deletedAt !== null;
  const hasSameBytes = stored.sha256 === received.sha256;
  if (isTombstone || !hasSameBytes) await mediaStorage.removeFile(received);
  requireSameVisit(stored, received);
  if (!isTombstone && !hasSameBytes) {
    const message = `id ${received.id} is already stored with different bytes`;
    throw new ApiError('record_conflict', message, { field: 'file' });
  }
}

/** Returns the function that stores the multipart upload of an authorized visit. */
export function createUploadReceiver(dependencies: Dependencies) {
  const { database, mediaStorage } = dependencies;
  const insertTogether = createBatcher((newRows: NewRow[]) => insertNewRows(database, newRows));

  /** The file is durable before its row exists, so a row always has its file. */
  async function storeMediaItem(visitId: string, fields: MediaFields, file: TemporaryFile) {
    const [sha256] = await Promise.all([
      calculateSha256(file),
      requireValidContent(file, fields.kind),
    ]);
    const row = { ...fields, visitId, sha256, sizeBytes: file.sizeBytes };
    await mediaStorage.commitFile(file, row);
    const newRow = { table: { name: 'media_items' }, row };
    const insertedRows = await insertTogether(newRow);
    if (!insertedRows.has(newRow)) await reconcileUpload(dependencies, row);
  }

  return async function receiveUpload(request: FastifyRequest, visitId: string) {
    const parts: ReceivedParts = { fields: new Map() };
    try {
      await receiveParts(request, mediaStorage, parts);
      const fields = parseUploadFields(parts.fields);
      if (!parts.file) throw buildMissingFieldError('file');
      await storeMediaItem(visitId, fields, parts.file);
      return { id: fields.id };
    } catch (error) {
      if (parts.file) await removeTemporaryFile(parts.file);
      throw error;
    }
  };
}
