import { dateRangeSchema } from '@field-visit/domain';
import { getCurrentDate } from '../../current-date';
import { readSnapshot } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { sendSnapshot } from '../../http/snapshot';
import type { Server } from '../../http/validation';
import { recordSync } from '../users/queries';
import { getPlan } from './queries';

export function registerPlanRoutes(server: Server, { database, config }: Dependencies): void {
  server.get('/plan', { schema: { querystring: dateRangeSchema } }, async (request, reply) => {
    const { user, query } = request;
    const plan = await readSnapshot(database, (transaction) =>
      getPlan(transaction, user.id, query, getCurrentDate(config.timeZone)),
    );
    await recordSync(database, user.id);
    return sendSnapshot(reply, plan);
  });
}
