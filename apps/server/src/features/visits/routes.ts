import { idParamsSchema, promoterDateRangeSchema } from '@field-visit/domain';
import { requireReadableVisit, requireTeamMember } from '../../authorization/access-rules';
import { readSnapshot } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { sendSnapshot } from '../../http/snapshot';
import type { Server } from '../../http/validation';
import { getPromoterVisits } from './promoter-visits';
import { getVisitReview } from './review';

export function registerVisitRoutes(server: Server, { database }: Dependencies): void {
  server.get(
    '/visits',
    { schema: { querystring: promoterDateRangeSchema } },
    async ({ user, query }, reply) => {
      const promoterVisits = await readSnapshot(database, async (transaction) => {
        await requireTeamMember(transaction, user, query.promoterId);
        return getPromoterVisits(transaction, query);
      });
      return sendSnapshot(reply, promoterVisits);
    },
  );

  server.get('/visits/:id', { schema: { params: idParamsSchema } }, async (request, reply) => {
    const review = await readSnapshot(database, async (transaction) => {
      const visit = await requireReadableVisit(transaction, request.user, request.params.id);
      return getVisitReview(transaction, request.user, visit);
    });
    return sendSnapshot(reply, review);
  });
}
