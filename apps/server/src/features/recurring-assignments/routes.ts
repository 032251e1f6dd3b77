import { promoterQuerySchema } from '@field-visit/domain';
import { requireSupervisor, requireTeamMember } from '../../authorization/access-rules';
import { getCurrentDate } from '../../current-date';
import type { Dependencies } from '../../dependencies';
import { sendSnapshot } from '../../http/snapshot';
import type { Server } from '../../http/validation';
import { selectActiveAssignments } from './queries';

export function registerRecurringAssignmentRoutes(
  server: Server,
  { config, database }: Dependencies,
): void {
  server.get(
    '/recurring-assignments',
    { schema: { querystring: promoterQuerySchema } },
    async ({ user, query }, reply) => {
      requireSupervisor(user);
      await requireTeamMember(database, user, query.promoterId);
      const today = getCurrentDate(config.timeZone);
      const recurringAssignments = await selectActiveAssignments(database, today)
        .selectAll()
        .where('promoterId', '=', query.promoterId)
        .orderBy('id')
        .execute();
      return sendSnapshot(reply, { recurringAssignments });
    },
  );
}
