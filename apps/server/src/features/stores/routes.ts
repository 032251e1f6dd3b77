import { requireSupervisor } from '../../authorization/access-rules';
import type { Dependencies } from '../../dependencies';
import { sendSnapshot } from '../../http/snapshot';
import type { Server } from '../../http/validation';
import { listActiveStores } from './queries';

export function registerStoreRoutes(server: Server, { database }: Dependencies): void {
  server.get('/stores', async ({ user }, reply) => {
    requireSupervisor(user);
    return sendSnapshot(reply, { stores: await listActiveStores(database) });
  });
}
