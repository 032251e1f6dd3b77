import { idParamsSchema } from '@field-visit/domain';
import { requireSupervisor } from '../../authorization/access-rules';
import { getCurrentDate } from '../../current-date';
import type { Dependencies } from '../../dependencies';
import { sendSnapshot } from '../../http/snapshot';
import type { Server } from '../../http/validation';
import { deleteStore } from './deletion';
import { listActiveStores } from './queries';

export function registerStoreRoutes(server: Server, { database, config }: Dependencies): void {
  server.get('/stores', async ({ user }, reply) => {
    requireSupervisor(user);
    return sendSnapshot(reply, { stores: await listActiveStores(database) });
  });

  server.delete(
    '/stores/:id',
    { schema: { params: idParamsSchema } },
    async ({ user, params }, reply) => {
      requireSupervisor(user);
      const today = getCurrentDate(config.timeZone);
      await deleteStore(database, { actor: user, storeId: params.id, today });
      return reply.status(204).send();
    },
  );
}
