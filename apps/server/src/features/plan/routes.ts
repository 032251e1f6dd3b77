import { planQuerySchema } from '@field-visit/domain';
import { getCurrentDate } from '../../current-date';
import { readSnapshot } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { sendSnapshot, sendWithEtag } from '../../http/snapshot';
import type { Server } from '../../http/validation';
import { createSyncRecorder } from '../users/sync-recorder';
import { buildPlanDelta } from './delta';
import { getPlan } from './queries';

export function registerPlanRoutes(server: Server, { database, config }: Dependencies): void {
  const recordSync = createSyncRecorder(database);

  server.get('/plan', { schema: { querystring: planQuerySchema } }, async (request, reply) => {
    const { user, query } = request;
    const plan = await readSnapshot(database, (transaction) =>
      getPlan(transaction, user, query, getCurrentDate(config.timeZone)),
    );
    await recordSync(user.id);
    if (!query.delta) return sendSnapshot(reply, plan);
    const { etag, delta } = buildPlanDelta(plan, request.headers['if-none-match']);
    return sendWithEtag(reply, JSON.stringify(delta), etag);
  });
}
