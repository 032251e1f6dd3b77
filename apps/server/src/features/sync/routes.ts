import { MAX_SYNC_BODY_BYTES, type SyncResponse, type SyncResult } from '@field-visit/domain';
import { getCurrentDate } from '../../current-date';
import type { Dependencies } from '../../dependencies';
import { toApiError } from '../../http/error-handler';
import type { Server } from '../../http/validation';
import type { VisitLoader } from '../captures/visit-loader';
import { createSyncRecorder } from '../users/sync-recorder';
import { applyEdits } from './apply-edits';
import { parseSyncRequest } from './request';
import { createCaptureWriter } from './store-captures';
import { isCaptureEntry } from './tables';

export function registerSyncRoutes(
  server: Server,
  { config, database, mediaStorage }: Dependencies,
  visitLoader: VisitLoader,
): void {
  const recordSync = createSyncRecorder(database);
  const storeCaptures = createCaptureWriter(database, visitLoader);

  server.post(
    '/sync',
    { bodyLimit: MAX_SYNC_BODY_BYTES },
    async ({ user: actor, body, log }): Promise<SyncResponse> => {
      const { entries, sentAt, deviceId } = parseSyncRequest(body);
      // Edits go first, so that a visit exists before the captures that arrive with it.
      const editFailures = await applyEdits(
        database,
        {
          mediaStorage,
          actor,
          deviceId: deviceId ?? '',
          today: getCurrentDate(config.timeZone),
        },
        entries.filter((entry) => !isCaptureEntry(entry)),
      );
      const captureFailures = await storeCaptures(
        { actor, sentAt },
        entries.filter(isCaptureEntry),
      );
      await recordSync(actor.id);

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
