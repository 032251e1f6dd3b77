import { requireSupervisor, selectTeamMemberIds } from '../../authorization/access-rules';
import type { Dependencies } from '../../dependencies';
import { sendSnapshot } from '../../http/snapshot';
import type { Server } from '../../http/validation';
import { USER_COLUMNS } from '../users/queries';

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
}
