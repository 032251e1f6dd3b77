import { dateQuerySchema, idParamsSchema } from '@field-visit/domain';
import {
  requireSupervisor,
  requireTeamMember,
  selectTeamMemberIds,
} from '../../authorization/access-rules';
import { readSnapshot } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { sendSnapshot } from '../../http/snapshot';
import type { Server } from '../../http/validation';
import { USER_COLUMNS } from '../users/queries';
import { getTeamCoverage } from './coverage';
import { getPromoterDay } from './promoter-day';

export function registerTeamRoutes(server: Server, { database }: Dependencies): void {
  server.get('/team', async ({ user }, reply) => {
    requireSupervisor(user);
    const users = await database
      .selectFrom('users')
      .select(USER_COLUMNS)
      .where('id', 'in', selectTeamMemberIds(database, user))
      .orderBy('fullName')
      .orderBy('id')
      .execute();
    return sendSnapshot(reply, { users });
  });

  server.get(
    '/team/coverage',
    { schema: { querystring: dateQuerySchema } },
    async ({ user, query }, reply) => {
      requireSupervisor(user);
      const coverage = await readSnapshot(database, (transaction) =>
        getTeamCoverage(transaction, user, query.date),
      );
      return sendSnapshot(reply, coverage);
    },
  );

  server.get(
    '/team/:id/day',
    { schema: { params: idParamsSchema, querystring: dateQuerySchema } },
    async ({ user, params, query }, reply) => {
      requireSupervisor(user);
      const day = await readSnapshot(database, async (transaction) => {
        await requireTeamMember(transaction, user, params.id);
        return getPromoterDay(transaction, params.id, query.date);
      });
      return sendSnapshot(reply, day);
    },
  );
}
