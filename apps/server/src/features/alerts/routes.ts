import { dateQuerySchema } from '@field-visit/domain';
import { requireSupervisor } from '../../authorization/access-rules';
import type { Dependencies } from '../../dependencies';
import { sendSnapshot } from '../../http/snapshot';
import type { Server } from '../../http/validation';
import { selectTeamVisits } from '../visits/visit-query';
import { listTeamAlerts } from './queries';

export function registerAlertRoutes(server: Server, { database }: Dependencies): void {
  server.get('/alerts', { schema: { querystring: dateQuerySchema } }, async (request, reply) => {
    const { user, query } = request;
    requireSupervisor(user);
    const alerts = await listTeamAlerts(selectTeamVisits(database, user, query.date));
    return sendSnapshot(reply, { alerts });
  });
}
