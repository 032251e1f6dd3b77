import {
  MAX_SYNC_BODY_BYTES,
  syncRequestSchema,
  type SyncResponse,
  type SyncResult,
} from '@field-visit/domain';
import type { Dependencies } from '../../dependencies';
import { toApiError } from '../../http/error-handler';
import type { Server } from '../../http/validation';
import { createAnswerValidatorCache } from '../captures/answer-validators';
import { recordSync } from '../users/queries';
import { applyEdits } from './apply-edits';
import { storeCaptures } from './store-captures';
import { isCaptureEntry } from './tables';

export function registerSyncRoutes(server: Server, { database, mediaStorage }: Dependencies): void {
  const answerValidators = createAnswerValidatorCache(database);

  server.post(
    '/sync',
    { bodyLimit: MAX_SYNC_BODY_BYTES, schema: { body: syncRequestSchema } },
    async ({ user: actor, body, log }): Promise<SyncResponse> => {
      const { entries, sentAt } = body;
      // Edits go first, so that a visit exists before the captures that arrive with it.
      const editFailures = await applyEdits(
        database,
        { mediaStorage, actor, deviceId: body.deviceId ?? '' },
        entries.filter((entry) => !isCaptureEntry(entry)),
      );
      const captureFailures = await storeCaptures(
        { database, answerValidators, actor, sentAt },
        entries.filter(isCaptureEntry),
      );
      await recordSync(database, actor.id);

      const results = entries.map((entry): SyncResult => {
        const failure = editFailures.get(entry) ?? captureFailures.get(entry);
        if (!failure) return { id: entry.id, status: 200 };
        const error = toApiError(failure, log);
        return { id: entry.id, status: error.status, error: error.toBody() };
      });
      return { results };
    },
  );
}
