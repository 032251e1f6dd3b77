import path from 'node:path';
import staticPlugin from '@fastify/static';
import { ApiError, buildObjectSchema, idParamsSchema, uuidSchema } from '@field-visit/domain';
import type { FastifyReply } from 'fastify';
import { requireOwnVisit, requireReadableMediaItem } from '../../authorization/access-rules';
import { getCurrentDate } from '../../current-date';
import type { Dependencies } from '../../dependencies';
import type { Server } from '../../http/validation';
import type { VisitLoader } from '../captures/visit-loader';
import { requirePreviousPhoto } from '../previous-answers/access';
import { createUploadReceiver } from './upload';

const uploadParamsSchema = buildObjectSchema({ visitId: uuidSchema.required() });
const previousPhotoParamsSchema = uploadParamsSchema.shape({ mediaId: uuidSchema.required() });

const FILE_HEADERS = {
  'cache-control': 'private, max-age=31536000, immutable',
  vary: 'authorization',
  'x-content-type-options': 'nosniff',
  'content-security-policy': "default-src 'none'; sandbox",
};

function sendMediaFile(reply: FastifyReply, filePath: string): FastifyReply {
  return reply
    .headers(FILE_HEADERS)
    .sendFile(path.basename(filePath), path.dirname(filePath), { cacheControl: false });
}

export async function registerMediaRoutes(
  server: Server,
  dependencies: Dependencies,
  visitLoader: VisitLoader,
) {
  const { database, mediaStorage } = dependencies;
  const receiveUpload = createUploadReceiver(dependencies);
  await server.register(staticPlugin, { root: mediaStorage.rootDirectory, serve: false });

  server.post(
    '/visits/:visitId/media',
    { schema: { params: uploadParamsSchema } },
    async (request) => {
      const { visitId } = request.params;
      requireOwnVisit(request.user, visitId, await visitLoader.findOwner(visitId));
      return receiveUpload(request, visitId);
    },
  );

  server.get('/media/:id', { schema: { params: idParamsSchema } }, async (request, reply) => {
    const item = await requireReadableMediaItem(database, request.user, request.params.id);
    return sendMediaFile(reply, mediaStorage.getFilePath(item));
  });

  server.get(
    '/visits/:visitId/previous-photos/:mediaId',
    { schema: { params: previousPhotoParamsSchema } },
    async ({ user, params }, reply) => {
      const today = getCurrentDate(dependencies.config.timeZone);
      const item = await requirePreviousPhoto(database, user, { ...params, today });
      return sendMediaFile(reply, mediaStorage.getFilePath(item));
    },
  );

  server.get(
    '/media/:id/thumbnail',
    { schema: { params: idParamsSchema } },
    async (request, reply) => {
      const item = await requireReadableMediaItem(database, request.user, request.params.id);
      if (item.kind !== 'photo') {
        throw new ApiError('not_found', `Media item ${item.id} is a video and has no thumbnail`);
      }
      return sendMediaFile(reply, await mediaStorage.prepareThumbnail(item));
    },
  );
}
